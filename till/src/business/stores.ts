import { notAllowed } from '@point-sale/core/access/authorize';
import { defaultStoreSettings } from '@point-sale/core/business/default-settings';
import { store as storeSchema, type Store, type StoreSettings } from '@point-sale/core/business/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import { isTimeZone } from '@point-sale/core/time/days';
import { localValue } from '../database/local-values';
import { topics } from '../log/news';
import { readRecord, readRecords } from '../log/records';
import { readWorkplace, requirePermission, type Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import type { Till } from '../till';

const chosenStore = localValue<string>('storeId');

export async function listStores(till: Till, db = till.db): Promise<Store[]> {
  return (await readRecords(db, ['store'])).store.sort((a, b) => a.name.localeCompare(b.name));
}

/** The store that this tablet works in; null until the first sync has brought one. */
export async function currentStore(till: Till): Promise<Store | null> {
  const [stores, chosenId] = [await listStores(till), await chosenStore.read(till.db)];
  const open = stores.filter(({ active }) => active);
  const store = open.find(({ id }) => id === chosenId) ?? open[0] ?? null;
  if (store && store.id !== chosenId) await chosenStore.write(till.db, store.id);
  return store;
}

/** Closed ones too. */
export async function listManagedStores(operator: Operator): Promise<Store[]> {
  const { can } = await readWorkplace(operator);
  return (await listStores(operator.till)).filter(({ id }) => can('manageSettings', id));
}
listManagedStores.reads = topics();

/** The active stores that the operator may switch this tablet to. */
export const listOwnStores = async (operator: Operator) =>
  (await listManagedStores(operator)).filter(({ active }) => active);
listOwnStores.reads = topics();

export async function listAllStores(operator: Operator): Promise<Store[]> {
  await requirePermission(operator, 'manageStores');
  return listStores(operator.till);
}
listAllStores.reads = topics();

export const readStore = async (operator: Operator, storeId: string) =>
  (await listAllStores(operator)).find(({ id }) => id === storeId) ?? null;
readStore.reads = topics();

export async function chooseStore(operator: Operator, storeId: string): Promise<void> {
  if (!(await listOwnStores(operator)).some(({ id }) => id === storeId)) throw notAllowed();
  await chosenStore.write(operator.till.db, storeId);
  operator.till.announce('local', 'setUp');
}

/**
 * Otherwise the managers of their other stores could not edit them. Managers keep a closed store, since their
 * tablets may still have to send its last sales.
 */
function takeOffCashiers({ users, edit }: Writer, storeId: string) {
  for (const user of users) {
    const storeIds = user.storeIds.filter((id) => id !== storeId);
    if (user.role === 'cashier' && storeIds.length > 0) edit('user', user, { storeIds });
  }
}

/** Creates a store, or changes the given fields of the one with `id`. */
export const saveStore = (operator: Operator, input: Partial<Store>) =>
  write(operator, async (writer) => {
    const stores = await listStores(operator.till, writer.db);
    const stored = stores.find(({ id }) => id === input.id);
    const store = parseOrRefuse(storeSchema, {
      defaultRateId: null,
      active: true,
      ...stored,
      ...input,
      id: input.id ?? writer.newId(),
    });
    const others = stores.filter((other) => other !== stored);
    if (!isTimeZone(store.timeZone)) throw new Refusal('invalid', 'Choose a time zone.').at('timeZone');
    if (store.code !== stored?.code && others.some(({ code }) => code === store.code)) {
      throw new Refusal('codeTaken', 'Another store already has that code.').at('code');
    }
    if (![store, ...others].some(({ active }) => active))
      throw new Refusal('lastStore', 'A business needs at least one active store.');
    if (stored) writer.edit('store', stored, store, { storeId: store.id });
    else writer.record('store', store, { storeId: store.id });
    if (stored?.active && !store.active) takeOffCashiers(writer, store.id);
    return store.id;
  });

export const saveStoreSettings = (operator: Operator, fields: Partial<Omit<StoreSettings, 'id'>>) =>
  write(operator, ({ edit, settings }) => edit('storeSettings', settings, fields));

export const readStoreSettings = async (till: Till, storeId: string) =>
  (await readRecord(till.db, 'storeSettings', storeId)) ?? defaultStoreSettings(storeId);
