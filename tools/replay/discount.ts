import type { NumberFormats } from '@point-sale/core/money/formats';

export function discountOf(
  { parse }: NumberFormats,
  typed?: { percent: string } | { amount: string } | null,
) {
  if (!typed) return null;
  return 'percent' in typed
    ? { percent: parse('percent', typed.percent) }
    : { amount: parse('money', typed.amount) };
}
