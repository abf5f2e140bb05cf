const OFFERED = 6;
const NOTES = [1, 5, 10, 20, 50, 100];

/** What a customer is likely to hand over: the exact amount, then the next round sums. */
export function quickCash(due: number, currencyDigits: number): number[] {
  // Notes scale with the bill, so that this serves rupiah as well as dollars.
  const smallest = 10 ** Math.max(currencyDigits, String(due).length - 2);
  const sums = NOTES.map((note) => Math.ceil(due / (note * smallest)) * note * smallest);
  return [...new Set([due, ...sums.sort((a, b) => a - b)])].slice(0, OFFERED);
}

/** A keyboard-wedge scanner types into whichever field has the focus, and presses Enter. */
export const looksScanned = (typed: string, amount: number, due: number) =>
  /^\p{Nd}{8,}$/u.test(typed.trim()) && amount > 10 * due;
