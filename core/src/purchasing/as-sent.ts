import { ofKind, type ChangeOf, type LoggedChange, type LoggedChangeOf } from '../log/changes';
import type { OrderLine } from './schemas';

/** An edit that a tablet made to a draft, not knowing that another had sent it. */
export interface LateEdit {
  change: LoggedChangeOf<'orderLine'>;
  /** Null for a line that the edit added. */
  sent: OrderLine | null;
  edited: OrderLine;
}

const lineFrom = (line: OrderLine, versions: readonly LoggedChange[]) =>
  Object.assign({ ...line }, ...versions.map(({ data }) => data)) as OrderLine;

/** A sent order's lines are what the vendor was told, with the amendments since. Late edits are set apart. */
export function linesAsSent(lines: readonly ChangeOf<'orderLine'>[], sent: ChangeOf<'orderSent'> | null) {
  if (!sent) return { lines: lines.map(({ data }) => data), lateEdits: [] };
  const listed = sent.data.lineChangeIds && new Set(sent.data.lineChangeIds);
  // An app that lists nothing in its Send also saves its lines whole, and cannot have received any other kind.
  const senderKnew = ({ id, overwrites }: LoggedChange) => (listed ? listed.has(id) : overwrites === true);

  const read = lines.map((line) => {
    const versions = ofKind(line.versions ?? [], 'orderLine');
    const late = versions.filter((version) => !senderKnew(version) && !version.data.amended);
    if (late.length === 0) return { line: line.data, lateEdits: [] };

    const whenSent = versions.filter(senderKnew);
    const amendments = versions.filter(({ data }) => data.amended);
    const asSent = whenSent.length > 0 ? lineFrom(line.data, whenSent) : null;

    return {
      line: lineFrom(asSent ?? { ...line.data, removed: true }, amendments),
      lateEdits: late.map((change, index): LateEdit => ({
        change,
        sent: asSent,
        edited: lineFrom(line.data, [...whenSent, ...late.slice(0, index + 1)]),
      })),
    };
  });
  return { lines: read.map(({ line }) => line), lateEdits: read.flatMap(({ lateEdits }) => lateEdits) };
}
