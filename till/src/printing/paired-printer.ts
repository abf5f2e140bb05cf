import { localValue } from '../database/local-values';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

export const paperWidths = [58, 80] as const;
export type PaperWidth = (typeof paperWidths)[number];

export interface FoundPrinter {
  id: string;
  name: string;
}

export interface PairedPrinter extends FoundPrinter {
  paper: PaperWidth;
}

/** It belongs to this tablet, and never syncs. */
const stored = localValue<PairedPrinter>('printer');

export const readPrinter = ({ till }: Operator) => stored.read(till.db);
readPrinter.reads = topics();

/** Null forgets the printer. */
export async function pairPrinter(operator: Operator, printer: PairedPrinter | null): Promise<void> {
  await requirePermission(operator, 'manageSettings');
  const { till } = operator;
  await (printer ? stored.write(till.db, printer) : stored.clear(till.db));
  till.announce('local', 'setUp');
}
