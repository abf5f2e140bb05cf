import { readPrinter } from '@point-sale/till/printing/paired-printer';
import { useTranslation } from 'react-i18next';
import { PairedPrinter } from '@/components/printing/PairedPrinter';
import { PrinterSearch } from '@/components/printing/PrinterSearch';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function PrinterScreen() {
  const { t } = useTranslation();
  const { data: printer, isPending } = useTillQuery(readPrinter);
  return (
    <Screen title={t('Printer')} back="/settings">
      <Section title={t('Bluetooth receipt printer')}>
        {printer ? <PairedPrinter printer={printer} /> : !isPending && <PrinterSearch />}
      </Section>
      <Section title={t('Wi-Fi printers')}>
        <Text tone="subtle">
          {t('They need no pairing. Choose “Other printer” on a receipt to open the system’s print dialog.')}
        </Text>
      </Section>
    </Screen>
  );
}
