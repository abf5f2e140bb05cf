import { isTaxQuestionOpen, skipTaxQuestion } from '@point-sale/till/tax/question';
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
    <View className="-m-1.5 flex-row flex-wrap">
      {Object.entries(taxShapes).map(([shape, { name, hint }]) => (
        <View key={shape} className="w-full flex-row p-1.5 md:w-1/2">
          <MenuRow
            icon="percent"
            label={t(name)}
            hint={t(hint)}
            onPress={() => router.push({ pathname: '/settings/taxes/create', params: { shape } })}
          />
        </View>
      ))}
    </View>
  );
}

export function TaxQuestion() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const skip = useAction(() => skipTaxQuestion(operator));
  if (!useTillQuery(isTaxQuestionOpen).data) return null;
  return (
    <Section
      title={t('How do you charge tax?')}
      action={<Button variant="ghost" label={t('Skip')} onPress={skip.run} />}
    >
      <TaxShapes />
    </Section>
  );
}
