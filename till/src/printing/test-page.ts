import type { Receipt } from '../receipts/receipt';
import type { Wording } from '../receipts/wording';
import { columnsOn } from './escpos';
import type { PairedPrinter } from './paired-printer';

/** Shows whether the paper width is right, and whether accents print. */
export const testPage = ({ name, paper }: PairedPrinter, { t, formats }: Wording): Receipt => ({
  number: 'test',
  rows: [
    { kind: 'title', text: t('Test print') },
    { kind: 'centered', text: name },
    { kind: 'rule' },
    { kind: 'pair', label: t('Paper'), value: t('{{paper}} mm', { paper }) },
    { kind: 'pair', label: 'Crème, piñata', value: formats.amount(123456), mark: 'A' },
    { kind: 'rule' },
    { kind: 'centered', text: t('This should fill one line:') },
    { kind: 'centered', text: `<${'='.repeat(columnsOn[paper] - 2)}>` },
  ],
});
