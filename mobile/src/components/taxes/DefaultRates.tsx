import { saveBusiness } from '@point-sale/till/business/business';
import { saveStore } from '@point-sale/till/business/stores';
import type { Proposal } from '@point-sale/till/tax/proposal';
import type { TaxSetUp } from '@point-sale/till/tax/set-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuGrid } from '@/components/shared/MenuGrid';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Destination } from '@/constants/menus';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';
import { RateSelect } from './RateSelect';
import { usePricePreview } from './usePricePreview';
import { useRateText } from './useRateText';

const otherWays: Destination[] = [
  { href: '/categories', icon: 'grid', label: 'Categories', hint: 'Give a category its own default' },
  {
    href: '/settings/taxes/assign',
    icon: 'check-square',
    label: 'Assign to products',
    hint: 'Set the rate of many at once',
  },
];

export function DefaultRates({ stores, untaxedCount }: Pick<TaxSetUp, 'stores' | 'untaxedCount'>) {
  const { t } = useTranslation();
  const { operator, business } = useShop();
  const { reach } = useRateText();
  const agreesToPrices = usePricePreview();
  const { run: save } = useAction(async (proposal: Pick<Proposal, 'business' | 'store'>) => {
    if (!(await agreesToPrices(proposal))) return;
    if (proposal.business) await saveBusiness(operator, proposal.business);
    if (proposal.store) await saveStore(operator, proposal.store);
    notify(t('Default saved.'));
  });
  return (
    <Section title={t('Defaults')}>
      <Text tone="subtle">
        {t("A product uses its own rate, or else its category's, its store's, or the business's.")}
      </Text>
      {untaxedCount > 0 && (
        <Banner tone="warning" text={t('No tax is charged on {{reach}}.', { reach: reach(untaxedCount) })} />
      )}
      <RateSelect
        label={t('Whole business')}
        noneLabel={t('No tax')}
        value={business.defaultRateId}
        onChange={(defaultRateId) => save({ business: { id: business.id, defaultRateId } })}
      />
      {stores.map((store) => (
        <RateSelect
          key={store.id}
          label={t('Store {{name}}', { name: store.name })}
          noneLabel={t('Same as the business')}
          value={store.defaultRateId}
          onChange={(defaultRateId) => save({ store: { id: store.id, defaultRateId } })}
        />
      ))}
      <View className="mt-2">
        <MenuGrid destinations={otherWays} />
      </View>
    </Section>
  );
}
