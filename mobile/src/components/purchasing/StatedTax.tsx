import { statedTaxOf, type DeliveryHistory, type EntryHistory } from '@point-sale/core/purchasing/documents';
import { assignTax } from '@point-sale/till/purchasing/tax-paid';
import { useTranslation } from 'react-i18next';
import { RateSelect } from '@/components/taxes/RateSelect';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';

/** Gives a rate to tax that a document states as one sum, so that it reaches a return. */
export function StatedTax({ document }: { document: DeliveryHistory | EntryHistory }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const assign = useAction((rateId: string) => assignTax(operator, { targetId: document.id, rateId }));
  const tax = statedTaxOf(document);
  if (tax === 0 || document.reversal) return null;
  return (
    <RateSelect
      label={t('Rate of its {{amount}} tax', { amount: formats.money(tax) })}
      hint={document.assignedRate ? undefined : t('Until you choose one, it belongs to no tax return.')}
      value={document.assignedRate?.id ?? null}
      onChange={(rateId) => rateId && assign.run(rateId)}
    />
  );
}
