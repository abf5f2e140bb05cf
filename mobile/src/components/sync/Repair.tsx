import { recomputeTotals } from '@point-sale/till/syncing/repair';
import { useTranslation } from 'react-i18next';
import { runRepair } from '@/components/recovery/run-repair';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';

export function Repair() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const message = t('This tablet cannot sell until it is done, which takes minutes in a large shop.');
  const repair = async () =>
    (await confirm({ title: t('Repair data?'), message, confirmLabel: t('Repair') })) && runRepair();
  const { run, busy } = useAction(async () => {
    if (!(await confirm({ title: t('Recompute totals?'), message, confirmLabel: t('Recompute') }))) return;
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
      <Text variant="small" tone="subtle">
        {t(
          'If screens still fail, a repair copies all that can be read to a new database, and downloads the rest.',
        )}
      </Text>
      <Button variant="outline" className="self-start" label={t('Repair data')} onPress={repair} />
    </Section>
  );
}
