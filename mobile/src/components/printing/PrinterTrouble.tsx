import { Refusal } from '@point-sale/core/refusal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/errors';
import { openAppSettings } from '@/platform/host';

export function PrinterTrouble({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const isDenied = error instanceof Refusal && error.code === 'bluetoothDenied';
  return (
    <View role="alert" className="gap-1 border border-danger p-4">
      <Text variant="strong" tone="danger">
        {t('Printer unavailable')}
      </Text>
      <Text variant="small">{errorText(error)}</Text>
      {isDenied && openAppSettings && (
        <Button variant="outline" label={t('Open settings')} onPress={openAppSettings} className="mt-2" />
      )}
    </View>
  );
}
