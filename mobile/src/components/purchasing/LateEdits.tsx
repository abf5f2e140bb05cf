import type { LateEdit } from '@point-sale/core/purchasing/as-sent';
import type { OrderLine } from '@point-sale/core/purchasing/schemas';
import { reviewLateEdits } from '@point-sale/till/purchasing/late-edits';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { TimelineEvent } from './TimelineEvent';
import { useGoodsText } from './useGoodsText';

export function LateEditNotice({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const review = useAction((apply: boolean) => reviewLateEdits(operator, orderId, { apply }));

  return (
    <Banner
      tone="warning"
      text={t(
        'Another tablet edited this draft without knowing that it was sent. The order reads as it was sent; the timeline has the edit.',
      )}
    >
      <Button variant="outline" label={t('Keep as sent')} onPress={() => review.run(false)} />
      <Button variant="outline" label={t('Use the edit')} onPress={() => review.run(true)} />
    </Banner>
  );
}

export function LateEditEvent({ change, sent, edited }: LateEdit) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  const { price } = useGoodsText();
  const terms = (line: OrderLine | null) =>
    !line || line.removed
      ? t('not ordered')
      : [`${quantity(line.packs)} × ${price(line)}`, line.rate?.name].filter(Boolean).join(', ');

  return (
    <TimelineEvent icon="edit-2" title={t('Edited after sending')} change={change} facts={[edited.name]}>
      <Text variant="small">{t('Sent: {{terms}}', { terms: terms(sent) })}</Text>
      <Text variant="small">{t('Edited: {{terms}}', { terms: terms(edited) })}</Text>
    </TimelineEvent>
  );
}
