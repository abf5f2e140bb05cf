import type { Buyer } from '@point-sale/core/buyers/schemas';
import { editBuyer, listBuyers, searchOf } from '@point-sale/till/buyers/buyers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notifyError, removeWithUndo } from '@/stores/feedback';

const MOST_OFFERED = 3;

interface KnownBuyersProps {
  /** What has been typed so far, of a name or a number. */
  search: string;
  /** What is shown under each name. */
  detail: 'taxNumber' | 'certificate';
  offers: (buyer: Buyer) => boolean;
  onPick: (buyer: Buyer) => void;
}

/** The remembered buyers that fit what is being typed. */
export function KnownBuyers({ search, detail, offers, onPick }: KnownBuyersProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { data: buyers } = useTillQuery(listBuyers);
  const find = useMemo(() => searchOf(buyers ?? []), [buyers]);
  const found = find(search).filter(offers).slice(0, MOST_OFFERED);
  if (found.length === 0) return null;

  function forget({ id, name }: Buyer) {
    const archive = (archived: boolean) => () =>
      void editBuyer(operator, id, { archived }).catch(notifyError);
    removeWithUndo(t('Forgot {{name}}', { name }), { remove: archive(true), undo: archive(false) });
  }
  return (
    <View role="group" aria-label={t('Remembered buyers')} className="border-t border-rule">
      {found.map((buyer) => (
        <Row
          key={buyer.id}
          title={buyer.name}
          subtitle={buyer[detail]}
          onPress={() => onPick(buyer)}
          trailing={
            <IconButton
              icon="trash-2"
              variant="ghost"
              label={t('Forget {{name}}', { name: buyer.name })}
              onPress={() => forget(buyer)}
            />
          }
        />
      ))}
    </View>
  );
}
