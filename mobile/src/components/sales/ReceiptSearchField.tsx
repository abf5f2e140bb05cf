import type { NumberFormats } from '@point-sale/core/money/formats';
import { listReceipts } from '@point-sale/till/sales/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScanButton } from '@/components/scanner/ScanButton';
import { useKeystrokes, useScannersTab } from '@/components/scanner/useKeystrokes';
import { SearchInput } from '@/components/ui/SearchInput';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useStandingFocus } from '@/hooks/useStandingFocus';
import { parsedOrNull } from '@/lib/typed-numbers';
import { saleIdOf } from './SaleList';

export const searchFor = (text: string, formats: NumberFormats) => ({
  text: text.trim(),
  amount: parsedOrNull(formats, 'money', text.replace(/\p{Sc}/gu, '')),
});

interface ReceiptSearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  /** A scan, or Enter, named one receipt. */
  onFound: (saleId: string) => void;
}

export function ReceiptSearchField({ text, onChangeText, onFound }: ReceiptSearchFieldProps) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const focus = useStandingFocus();
  const keys = useKeystrokes();
  const find = useAction(async (entry: string) => {
    onChangeText(entry);
    const [receipt, another] = await listReceipts(operator, { search: searchFor(entry, formats), limit: 2 });
    if (receipt && !another) onFound(saleIdOf(receipt));
  });
  // A scan takes the place of what was in the field.
  const enter = () => void find.run(keys.burst() ?? text);
  return (
    <View className="flex-row gap-2 border-b border-rule px-3 py-2">
      <SearchInput
        {...focus}
        {...useScannersTab(keys, enter)}
        className="flex-1"
        label={t('Number, total or product')}
        value={text}
        onChangeText={(typed) => {
          keys.note(typed);
          onChangeText(typed);
        }}
        onSubmitEditing={enter}
      />
      <ScanButton
        onCode={(code, close) => {
          close();
          void find.run(code);
        }}
      />
    </View>
  );
}
