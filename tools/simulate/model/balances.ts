import { listBills } from '@point-sale/till/purchasing/bills';
import { listVendors } from '@point-sale/till/purchasing/vendors';
import { isReversed, type SavedAct } from './acts';
import { addTo, type Figure, type Subject } from './subject';

const CREDITS = ['payment', 'creditNote'];

type Did<Name> = Extract<SavedAct, { did: Name }>;
const all = <Name extends SavedAct['did']>(acts: readonly SavedAct[], did: Name) =>
  acts.filter((act): act is Did<Name> => act.did === did);
const total = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0);
const unitsOf = ({ goods }: Did<'return'>) => goods[0]?.qty ?? 0;

/** A share of its line's total, which is the invoice's if there is one. */
function creditFor(made: Did<'return'>, standing: readonly SavedAct[]): number {
  const { deliveryId, line } = made;
  const delivery = all(standing, 'receive').find(({ id }) => id === deliveryId);
  const invoiced = all(standing, 'invoice').find(({ lineTotals }) => deliveryId in lineTotals);
  const lineTotal = (invoiced?.lineTotals[deliveryId] ?? delivery?.lineTotals)?.[line] ?? 0;
  const earlier = all(standing.slice(0, standing.indexOf(made)), 'return').filter(
    (other) => other.deliveryId === deliveryId && other.line === line,
  );
  const before = Math.min(made.returnedBefore, total(earlier.map(unitsOf)));
  const shareOf = (units: number) => Math.round((lineTotal * units) / (delivery?.goods[line]?.qty ?? 1));
  return shareOf(before + unitsOf(made)) - shareOf(before);
}

function dueDayOf({ vendorId, day }: Did<'receive' | 'enter'>, acts: readonly SavedAct[]) {
  const terms = acts.flatMap((act) =>
    'fields' in act && act.recordId === vendorId ? (act.fields.termsDays ?? []) : [],
  );
  return new Date(Date.parse(day) + Number(terms.at(-1) ?? 0) * 86_400_000).toISOString().slice(0, 10);
}

/** What an act adds to the balance. A debt `answersTo` the names that a credit gives. */
function entryFor(act: SavedAct, standing: readonly SavedAct[]) {
  if (!('vendorId' in act)) return [];
  const entry = {
    id: act.id,
    vendorId: act.vendorId,
    dueDay: '',
    answersTo: [act.id],
    names: [] as string[],
  };
  switch (act.did) {
    case 'receive':
      if (all(standing, 'invoice').some(({ lineTotals }) => act.id in lineTotals)) return [];
      return { ...entry, left: act.total, dueDay: dueDayOf(act, standing) };
    case 'invoice':
      return { ...entry, left: act.total, dueDay: act.dueDay, answersTo: Object.keys(act.lineTotals) };
    case 'return':
      return { ...entry, left: -creditFor(act, standing), names: [act.deliveryId] };
    case 'enter': {
      const returns = all(standing, 'return').filter(({ id }) => act.returnIds.includes(id));
      const credited = total(returns.map((made) => creditFor(made, standing)));
      const left = CREDITS.includes(act.type) ? credited - act.amount : act.amount;
      const returnedFrom = act.knew.flatMap((known) =>
        known.did === 'return' && act.returnIds.includes(known.id) ? known.deliveryId : [],
      );
      return { ...entry, left, dueDay: dueDayOf(act, standing), names: [...act.names, ...returnedFrom] };
    }
  }
}

/** A vendor is owed its debts less its credits, in all stores. Credits go to the debts that they name, then to the earliest due. */
export const balances: Subject = {
  untouched: 0,

  predict(acts) {
    const standing = acts.filter(({ id }) => !isReversed(acts, id));
    const entries = standing.flatMap((act) => entryFor(act, standing));
    const figures = new Map<string, number>();
    for (const { vendorId, left } of entries) addTo(figures, `balance of ${vendorId}`, left);

    const debts = entries.filter(({ left }) => left > 0).toSorted((a, b) => a.dueDay.localeCompare(b.dueDay));
    const credits = entries.filter(({ left }) => left < 0);
    for (const namedOnly of [true, false]) {
      for (const credit of credits) {
        for (const debt of debts.filter(({ vendorId }) => vendorId === credit.vendorId)) {
          if (namedOnly && !debt.answersTo.some((id) => credit.names.includes(id))) continue;
          const settled = Math.min(debt.left, -credit.left);
          debt.left -= settled;
          credit.left += settled;
        }
      }
    }
    for (const { id, left } of debts) addTo(figures, `open on ${id}`, left);
    return figures;
  },

  read: async (operator) => [
    ...(await listVendors(operator)).vendors.map(({ id, balance }): Figure => [`balance of ${id}`, balance]),
    ...(await listBills(operator)).bills.map(({ id, open }): Figure => [`open on ${id}`, open]),
  ],
};
