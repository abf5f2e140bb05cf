import {
  pairPrinter,
  paperWidths,
  type PairedPrinter as Printer,
} from '@point-sale/till/printing/paired-printer';
import { testPage } from '@point-sale/till/printing/test-page';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { FieldFrame } from '@/components/ui/Input';
import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { PrinterTrouble } from './PrinterTrouble';
import { usePrinting } from './usePrinting';

export function PairedPrinter({ printer }: { printer: Printer }) {
  const wording = useWording();
  const { t } = wording;
  const { operator } = useShop();
  const save = useAction((next: Printer | null) => pairPrinter(operator, next));
  const { print, busy, error } = usePrinting();
  return (
    <View className="gap-4">
      <Row
        title={printer.name}
        subtitle={t('Paired with this tablet')}
        leading={<Icon name="printer" />}
        trailing={<Button variant="ghost" label={t('Forget')} onPress={() => save.run(null)} />}
      />
      <FieldFrame label={t('Paper width')}>
        <ChipGroup
          label={t('Paper width')}
          options={paperWidths.map((paper) => ({ value: paper, label: t('{{paper}} mm', { paper }) }))}
          value={printer.paper}
          onChange={(paper) => save.run({ ...printer, paper })}
        />
      </FieldFrame>
      <Button
        icon="printer"
        label={t('Test print')}
        busy={busy}
        onPress={() => print(testPage(printer, wording))}
      />
      {!!error && <PrinterTrouble error={error} />}
    </View>
  );
}
