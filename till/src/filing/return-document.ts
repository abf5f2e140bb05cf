import { Refusal } from '@point-sale/core/refusal';
import type { ExportDocument, ExportJob, Translate } from '../exports/document';
import type { Operator } from '../operations/operator';
import { headingOf } from '../reports/heading';
import { readGaps } from '../reports/late-tablets';
import { openScope } from '../reports/scope';
import { adjustmentTables, registerTables } from '../reports/tax-registers';
import { balancesTable, statementTables } from '../reports/tax-tables';
import { gapWarnings, howTaxIsCounted, registrationDetails } from '../reports/wording';
import { requireHistory } from '../sync/history';
import { readTaxReturn, type ReturnView, type WhichReturn } from './returns';
import { readReturnTrail } from './trail';

function filingDetails({ filing }: ReturnView, t: Translate): ExportDocument['details'] {
  if (!filing) return [[t('Status'), t('Not filed')]];
  const { day, filedBy, reference, withdrawal } = filing;
  const details: ExportDocument['details'] = [
    [t('Marked as filed'), t('{{day}} by {{name}}', { day, name: filedBy })],
    [t('Reference'), reference],
    [t('Withdrawn'), withdrawal ? `${withdrawal.day}: ${withdrawal.reason}` : ''],
  ];
  return details.filter(([, value]) => value !== '');
}

/** A return with the documents behind it. That of a filed return holds the same figures whenever it is made. */
export async function taxReturnDocument(
  operator: Operator,
  which: WhichReturn,
  job: ExportJob,
): Promise<ExportDocument> {
  await requireHistory(operator.till.db);
  const { db } = operator.till;
  const { t } = job;
  const view = await readTaxReturn(operator, which);
  if (!view) throw new Refusal('noSuchReturn', 'There is no such return.');
  const trail = await readReturnTrail(operator, which);
  const scope = { storeId: null, range: view.range };
  const heading = headingOf(t('Tax return'), await openScope(operator, scope), t);
  return {
    ...heading,
    details: [...heading.details, ...registrationDetails(view.registrations, t), ...filingDetails(view, t)],
    notes: [
      ...(view.filing ? [] : gapWarnings(await readGaps(operator, scope), t)),
      ...(view.adjustments
        ? [t('Every figure includes the adjustments to days that were filed before.')]
        : []),
      howTaxIsCounted(t),
    ],
    tables: [
      ...statementTables(view, t),
      ...(view.adjustments ? [balancesTable(t('Adjustments'), view.adjustments, t)] : []),
      ...(await adjustmentTables(db, trail, view, job)),
      ...(await registerTables(db, trail, view, job)),
    ],
  };
}
