import { listToCheck } from '@point-sale/till/purchasing/to-check';
import { useTranslation } from 'react-i18next';
import { ToCheckCard } from '@/components/bills/ToCheckCard';
import { Clipped } from '@/components/shared/Clipped';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useTillQuery } from '@/hooks/useTillQuery';

const FIRST_SHOWN = 20;

export default function ToCheckScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('To check')} back="/menu" width="list">
      <Loaded query={useTillQuery(listToCheck)}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="check"
              title={t('Nothing to check')}
              message={t(
                'An invoice, delivery, payment or vendor that seems to have been entered twice appears here.',
              )}
            />
          ) : (
            <Clipped items={items} first={FIRST_SHOWN}>
              {(item) => <ToCheckCard key={`${item.kind} ${item.id}`} item={item} />}
            </Clipped>
          )
        }
      </Loaded>
    </Screen>
  );
}
