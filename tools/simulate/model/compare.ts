import { isDeepStrictEqual } from 'node:util';
import { listStores } from '@point-sale/till/business/stores';
import type { Shop } from '../shop';
import type { Tablet } from '../tablet';
import type { SavedAct } from './acts';
import { balances } from './balances';
import { definitions } from './definitions';
import { drawers } from './drawers';
import { ordering } from './ordering';
import { stock } from './stock';
import type { Figure, Subject } from './subject';
import { takings } from './takings';
import { taxInvoices } from './tax-invoices';

const subjects = { definitions, stock, takings, drawers, taxInvoices, balances, ordering };

async function readAllStores({ till }: Tablet, { read }: Subject) {
  const figures: Figure[] = [];
  for (const { id: storeId } of await listStores(till)) {
    figures.push(...(await read({ till, storeId, userId: till.session.accountId })));
  }
  return new Map(figures);
}

/** Tablets that agree can all be wrong alike, so each is compared with what the users' acts come to. */
export async function checkAgainstModel({ tablets, ownerAccount }: Shop, acts: readonly SavedAct[]) {
  const differences = new Map<string, string>();
  for (const [title, subject] of Object.entries(subjects)) {
    const predicted = subject.predict(acts);
    for (const tablet of tablets) {
      const shown = await readAllStores(tablet, subject);
      // A manager's tablet shows only its own stores. A sum outlives its product or vendor if that is withdrawn.
      const showsAll = tablet.account === ownerAccount && !('untouched' in subject);
      for (const name of (showsAll ? predicted : shown).keys()) {
        const expected = predicted.has(name) ? predicted.get(name) : (subject.untouched ?? shown.get(name));
        if (isDeepStrictEqual(shown.get(name), expected)) continue;
        const [actual, wanted] = [shown.get(name), expected].map(
          (value) => JSON.stringify(value) ?? 'missing',
        );
        differences.set(name, `  ${title}: ${name} is ${actual} on ${tablet.name}, and should be ${wanted}`);
      }
    }
  }
  if (differences.size > 0) {
    throw new Error(['The tablets do not show what the users did:', ...differences.values()].join('\n'));
  }
}
