const OFFERED = 6;
const NOTES = [1, 5, 10, 20, 50, 100];

/** What a customer is likely to hand over: the exact amount, then the next round sums. */
export function quickCash(due: number, currencyDigits: number): number[] {
  // Notes scale with the bill, so that this serves rupiah as well as dollars.
  const smallest = 10 ** Math.max(currencyDigits, String(due).length - 2);
  const sums = NOTES.map((note) => Math.ceil(due / (note * smallest)) * note * smallest);
  return [...new Set([due, ...sums.sort((a, b) => a - b)])].slice(0, OFFERED);
}

/** Digits that come to far more than is due, and are neither a round sum nor give round change, as 4011 does. */
export function looksScanned(typed: string, amount: number, due: number, currencyDigits: number): boolean {
  const digits = /^\p{Nd}+$/u.test(typed.trim()) ? typed.trim().length : 0;
  const ten = 10 ** (currencyDigits + 1);
  const isOdd = amount % ten !== 0 && (amount - due) % (5 * ten) !== 0;
  return amount > 10 * due && (digits >= 8 || (digits >= 4 && isOdd));
}
