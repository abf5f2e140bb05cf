import { i18n } from '@/lib/i18n';

export function alertCounts({ low, out }: { low: number; out: number }): string {
  if (out === 0) return i18n.t('{{low}} running low.', { low });
  if (low === 0) return i18n.t('{{out}} out of stock.', { out });
  return i18n.t('{{low}} low, {{out}} out of stock.', { low, out });
}
