import { isTaxQuestionOpen, skipTaxQuestion } from '@point-sale/till/tax/question';
import { useTranslation } from 'react-i18next';
import { MenuGrid } from '@/components/shared/MenuGrid';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { Destination } from '@/constants/screens';
import { taxShapes } from '@/constants/tax-shapes';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

const shapes = Object.entries(taxShapes).map(([shape, { name, hint }]): Destination => ({
  href: `/settings/taxes/create?shape=${shape}`,
  icon: 'percent',
  label: name,
  hint,
}));

export const TaxShapes = () => <MenuGrid destinations={shapes} />;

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
