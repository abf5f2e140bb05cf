import { saveBusiness } from '@point-sale/till/business/business';
import { isReclaimQuestionOpen, isTaxQuestionOpen, skipTaxQuestion } from '@point-sale/till/tax/question';
import { useTranslation } from 'react-i18next';
import { MenuGrid } from '@/components/shared/MenuGrid';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { Destination } from '@/constants/menus';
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

function ReclaimQuestion() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const answer = useAction((reclaimsTax: boolean) => saveBusiness(operator, { reclaimsTax }));
  if (!useTillQuery(isReclaimQuestionOpen).data) return null;
  return (
    <Banner
      text={t(
        'Do you reclaim the tax that you pay on purchases? Most VAT and GST shops do. A US shop does not.',
      )}
    >
      <Button variant="outline" label={t('We reclaim it')} onPress={() => answer.run(true)} />
      <Button variant="outline" label={t('We do not')} onPress={() => answer.run(false)} />
    </Banner>
  );
}

export function TaxQuestion() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const skip = useAction(() => skipTaxQuestion(operator));
  if (!useTillQuery(isTaxQuestionOpen).data) return <ReclaimQuestion />;
  return (
    <Section
      title={t('How do you charge tax?')}
      action={<Button variant="ghost" label={t('Skip')} onPress={skip.run} />}
    >
      <TaxShapes />
    </Section>
  );
}
