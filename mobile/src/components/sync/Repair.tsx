import { recomputeTotals } from '@point-sale/till/syncing/repair';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';

export function Repair() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { run, busy } = useAction(async () => {
    const question = {
      title: t('Recompute totals?'),
      message: t('This tablet cannot sell until it is done, which takes minutes in a large shop.'),
      confirmLabel: t('Recompute'),
    };
    if (!(await confirm(question))) return;
    await recomputeTotals(operator);
    notify(t('Totals recomputed.'));
  });
  return (
    <Section title={t('Repair')}>
      <Text variant="small" tone="subtle">
        {t(
          "Works out this tablet's stock, costs, balances and totals again from its records. No record changes.",
        )}
      </Text>
      <Button
        variant="outline"
        className="self-start"
        label={t('Recompute totals')}
        busy={busy}
        onPress={run}
      />
    </Section>
  );
}
