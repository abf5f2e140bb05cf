import { listTablets, type Tablet } from '@point-sale/till/syncing/tablets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddTablet } from '@/components/settings/AddTablet';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { RenameTabletSheet } from '@/components/sync/RenameTabletSheet';
import { SignOutTabletSheet } from '@/components/sync/SignOutTabletSheet';
import { TabletRow } from '@/components/sync/TabletRow';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function Tablets() {
  const { t } = useTranslation();
  const query = useTillQuery(listTablets);
  const [sheet, setSheet] = useState<{ renaming?: Tablet; leaving?: Tablet }>({});
  const refresh = () => void query.refetch();
  function close() {
    setSheet({});
    refresh();
  }
  return (
    <Screen
      title={t('Tablets')}
      back="/settings"
      width="list"
      actions={<IconButton icon="refresh-cw" label={t('Refresh')} onPress={refresh} />}
    >
      <Text tone="subtle">{t("A tablet's letters are in the number of each receipt that it makes.")}</Text>
      <Loaded query={query}>
        {(tablets) => (
          <View>
            {tablets.map((tablet) => (
              <TabletRow
                key={tablet.id}
                tablet={tablet}
                onRename={() => setSheet({ renaming: tablet })}
                onSignOut={() => setSheet({ leaving: tablet })}
              />
            ))}
          </View>
        )}
      </Loaded>
      <AddTablet />
      {sheet.renaming && <RenameTabletSheet tablet={sheet.renaming} onClose={close} />}
      {sheet.leaving && <SignOutTabletSheet tablet={sheet.leaving} onClose={close} />}
    </Screen>
  );
}
