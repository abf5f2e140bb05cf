import { readDrawer } from '@point-sale/till/drawer/drawers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenDrawerSheet } from '@/components/drawer/OpenDrawerSheet';
import { OpenDrawerView } from '@/components/drawer/OpenDrawerView';
import { OtherDrawers } from '@/components/drawer/OtherDrawers';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function CashDrawer() {
  const { t } = useTranslation();
  const { operator, settings, drawer } = useShop();
  const query = useTillQuery(readDrawer, drawer?.id ?? '');
  const open = (drawer && query.data?.id === drawer.id && query.data) || undefined;
  const [opening, setOpening] = useState(false);
  const opener = settings.usesDrawer && (
    <Button large label={t('Open drawer')} onPress={() => setOpening(true)} />
  );
  return (
    <Screen
      title={t('Cash drawer')}
      subtitle={t('Tablet {{letters}}', { letters: operator.till.session.letters })}
      back="/menu"
    >
      {drawer ? (
        <Loaded query={{ ...query, data: open }}>{(found) => <OpenDrawerView drawer={found} />}</Loaded>
      ) : (
        <EmptyState
          icon="inbox"
          title={t('The drawer is closed')}
          message={
            settings.usesDrawer
              ? t('Open it with its float before the first sale.')
              : t('A manager can turn the drawer on in Settings, under Till & receipts.')
          }
        >
          {opener}
        </EmptyState>
      )}
      <OtherDrawers />
      {opening && <OpenDrawerSheet onClose={() => setOpening(false)} />}
    </Screen>
  );
}
