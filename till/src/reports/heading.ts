import { wallClock } from '@point-sale/core/time/days';
import { fileNameOf, type ExportDocument, type Translate } from '../exports/document';
import type { OpenScope } from './scope';

/** A report's title and file name, and the lines that say whose it is and what it covers. */
export function headingOf(
  title: string,
  { workplace, stores, range }: OpenScope,
  t: Translate,
): Omit<ExportDocument, 'tables'> {
  const { business, store, now } = workplace;
  const names = stores.map(({ name }) => name);
  const details: ExportDocument['details'] = [
    [t('Business'), business.name],
    [t('Tax number'), business.taxNumber],
    [stores.length > 1 ? t('Stores') : t('Store'), names.join(', ')],
    [t('From'), range.from],
    [t('To'), range.to],
    [t('Currency'), business.currency],
    [t('Made'), wallClock(now, store.timeZone)],
  ];
  return {
    title,
    fileName: fileNameOf([title, ...(stores.length > 1 ? [t('All stores')] : names)], range),
    details: details.filter(([, value]) => value !== ''),
  };
}
