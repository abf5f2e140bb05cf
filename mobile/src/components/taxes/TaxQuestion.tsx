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
