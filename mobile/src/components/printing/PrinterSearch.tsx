import { pairPrinter, type FoundPrinter } from '@point-sale/till/printing/paired-printer';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { bluetooth } from '@/platform/bluetooth';
import { PrinterTrouble } from './PrinterTrouble';

export function PrinterSearch() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const [found, setFound] = useState<FoundPrinter[] | null>(null);
  const [error, setError] = useState<unknown>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const add = (printer: FoundPrinter) =>
    setFound((known) => (known?.some(({ id }) => id === printer.id) ? known : [...(known ?? []), printer]));
  const search = useAction(() => {
    setError(undefined);
    setFound([]);
    running.current = new AbortController();
    return bluetooth.search(add, running.current.signal);
  }, setError);
  // The narrow layout is readable on either paper.
  const pair = useAction((printer: FoundPrinter) => pairPrinter(operator, { ...printer, paper: 58 }));

  return (
    <View className="gap-4">
      <Text tone="subtle">
        {t(
          'Turn the printer on and keep it near this tablet. It must support Bluetooth Low Energy and ESC/POS.',
        )}
      </Text>
      <Button icon="bluetooth" label={t('Find printers')} busy={search.busy} onPress={search.run} />
      {!!error && <PrinterTrouble error={error} />}
      <View>
        {found?.map((printer) => (
          <Row
            key={printer.id}
            title={printer.name}
            subtitle={t('Tap to pair')}
            leading={<Icon name="printer" />}
            onPress={() => pair.run(printer)}
          />
        ))}
      </View>
      {found?.length === 0 && !search.busy && !error && (
        <Text>{t('None found. Check that no other device is connected to the printer.')}</Text>
      )}
    </View>
  );
}
