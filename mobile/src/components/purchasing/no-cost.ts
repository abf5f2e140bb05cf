import { i18n } from '@/lib/i18n';
import { confirm } from '@/stores/feedback';

const MOST_NAMED = 5;

/** Asks before a document is saved with lines that cost nothing. True if there are none. */
export async function confirmNoCost(
  lines: readonly { name: string }[],
  confirmLabel: string,
): Promise<boolean> {
  if (lines.length === 0) return true;
  const names = lines.slice(0, MOST_NAMED).map(({ name }) => name);
  if (lines.length > MOST_NAMED) names.push(i18n.t('{{hidden}} more', { hidden: lines.length - MOST_NAMED }));
  return confirm({
    title: i18n.t('No cost?'),
    message: i18n.t(
      'Nothing will be owed for {{names}}, and goods that cost nothing lower a product’s cost.',
      {
        names: names.join(', '),
      },
    ),
    confirmLabel,
  });
}
