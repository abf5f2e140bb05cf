import { readInvitation } from '@point-sale/till/access/invitation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QrCode } from '@/components/ui/QrCode';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTillQuery } from '@/hooks/useTillQuery';

function Invitation({ setupUrl, fingerprint }: Awaited<ReturnType<typeof readInvitation>>) {
  const { t } = useTranslation();
  if (!setupUrl) {
    return (
      <Banner
        text={t(
          "Only this computer can reach the server. Put it on the shop's network, and start the server again with “npm start -- --lan” or “point-sale --lan”.",
        )}
      />
    );
  }
  return (
    <>
      <Text>{t("Scan this code with the new tablet's camera, or open the address in its browser.")}</Text>
      <QrCode text={setupUrl} label={t('Setup code')} />
      <Text variant="strong" selectable className="text-center">
        {setupUrl}
      </Text>
      {!!fingerprint && (
        <View className="gap-2">
          <Text variant="label">{t('Certificate fingerprint (SHA-256)')}</Text>
          <Text variant="small" selectable>
            {fingerprint.replaceAll(':', ' ')}
          </Text>
        </View>
      )}
    </>
  );
}

function AddTabletSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const query = useTillQuery(readInvitation);
  return (
    <Sheet title={t('Add a tablet')} onClose={onClose}>
      <Loaded query={query}>{(invitation) => <Invitation {...invitation} />}</Loaded>
    </Sheet>
  );
}

export function AddTablet() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon="plus"
        label={t('Add a tablet')}
        className="self-start"
        onPress={() => setOpen(true)}
      />
      {open && <AddTabletSheet onClose={() => setOpen(false)} />}
    </>
  );
}
