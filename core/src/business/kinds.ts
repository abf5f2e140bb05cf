import { inAnotherStore, type Check } from '../log/check-kit';
import { namedSummary, type KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { Refusal } from '../refusal';
import { defaultStoreSettings } from './default-settings';
import { business, store, storeSettings } from './schemas';

const checkBusiness: Check<'business'> = ({ data }, { businessId, currency }) => {
  if (data.id !== businessId) throw new Refusal('forbidden', 'That record belongs to another business.');
  if (data.currency !== currency) throw new Refusal('invalid', 'A business cannot change its currency.');
};

const requireOwnStore: Check<'store' | 'storeSettings'> = ({ storeId, data }) => {
  if (storeId !== data.id) throw inAnotherStore();
};

export const businessKinds = {
  business: {
    type: 'definition',
    label: 'Business details',
    schema: business,
    scope: 'business',
    subject: 'itself',
    together: [],
    permission: 'manageBusiness',
    check: checkBusiness,
    products: null,
    summary: namedSummary,
  },
  store: {
    type: 'definition',
    label: 'Store',
    schema: store,
    scope: 'store',
    subject: 'itself',
    together: [],
    permission: 'manageStores',
    check: requireOwnStore,
    products: null,
    summary: namedSummary,
  },
  storeSettings: {
    type: 'definition',
    label: 'Store settings',
    schema: storeSettings,
    scope: 'store',
    subject: 'itself',
    together: [],
    unset: ({ id }) => defaultStoreSettings(id),
    needsNoCreation: true,
    permission: 'manageSettings',
    check: requireOwnStore,
    products: null,
    summary: ({ id }) => ({ about: ownSubject('store', id) }),
  },
} satisfies Partial<KindTable>;
