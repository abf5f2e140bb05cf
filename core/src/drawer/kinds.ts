import { may } from '../access/permissions';
import { ofKind } from '../log/changes';
import { conflict, requireFigures, targetMissing, type Check } from '../log/check-kit';
import type { KindTable } from '../log/kind';
import { ownSubject } from '../log/subjects';
import { expectedCash } from './cash';
import { cashMovement, drawerClosing, drawerOpening } from './schemas';

export const drawerSubject = (drawerId: string) => ownSubject('drawerOpening', drawerId);

const permissionToPay = { vendorEntry: 'purchase', expense: 'manageExpenses' } as const;

const checkClosing: Check<'drawerClosing'> = ({ data }, { earlier }) => {
  const [opening] = ofKind(earlier, 'drawerOpening');
  if (!opening) throw targetMissing();
  if (ofKind(earlier, 'drawerClosing').length > 0) throw conflict('This drawer has been closed already.');
  requireFigures(data, { expected: expectedCash(opening.data, data) });
};

export const drawerKinds = {
  drawerOpening: {
    type: 'fact',
    label: 'Drawer opened',
    schema: drawerOpening,
    scope: 'store',
    subject: 'itself',
    target: null,
    permission: 'sell',
    check: ({ id, data }) => requireFigures(data, { id }),
    products: null,
    ledger: null,
    summary: ({ day, float }) => ({ title: day, amount: float }),
  },
  cashMovement: {
    type: 'fact',
    label: 'Cash in or out',
    schema: cashMovement,
    scope: 'store',
    subject: 'itself',
    target: ({ drawerId }) => drawerId,
    permission: 'sell',
    mayMake: (member, { storeId, data: { source } }) =>
      !source || may(member, permissionToPay[source.kind], storeId),
    check: null,
    products: null,
    ledger: null,
    summary: ({ reason, amount }) => ({ title: reason, amount }),
  },
  drawerClosing: {
    type: 'fact',
    label: 'Drawer closed',
    schema: drawerClosing,
    scope: 'store',
    subject: ({ drawerId }) => drawerSubject(drawerId),
    target: ({ drawerId }) => drawerId,
    permission: 'sell',
    check: checkClosing,
    products: null,
    ledger: null,
    summary: ({ counted }) => ({ amount: counted }),
  },
} satisfies Partial<KindTable>;
