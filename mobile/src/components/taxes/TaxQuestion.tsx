import { saveBusiness } from '@point-sale/till/business/business';
import { listRates } from '@point-sale/till/tax/rates';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '@/components/shared/MenuRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { taxShapes } from '@/constants/tax-shapes';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export function TaxShapes() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(taxShapes).map(([shape, { name, hint }]) => (
        <MenuRow
          key={shape}
          icon="percent"
          label={t(name)}
          hint={t(hint)}
          onPress={() => router.push({ pathname: '/settings/taxes/create', params: { shape } })}
        />
      ))}
    </View>
  );
}

/** Asked of a new business's owner until they add a rate or skip. */
export function TaxQuestion() {
  const { t } = useTranslation();
  const { operator, business, can } = useShop();
  const skip = useAction(() => saveBusiness(operator, { taxSetupDone: true }));
  const { data: rates } = useTillQuery(listRates);
  if (business.taxSetupDone || rates?.length !== 0 || !can('manageTaxes')) return null;
  return (
    <Section
      title={t('How do you charge tax?')}
      action={<Button variant="ghost" label={t('Skip')} onPress={skip.run} />}
    >
      <TaxShapes />
    </Section>
  );
}
