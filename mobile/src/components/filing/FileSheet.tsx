import * as field from '@point-sale/core/fields';
import { fileReturn } from '@point-sale/till/filing/file';
import { readTaxReturn, type ReturnView } from '@point-sale/till/filing/returns';
import { balanceName } from '@point-sale/till/reports/wording';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { formatRange } from '@/lib/dates';
import { useFilingChecks } from './useFilingChecks';
import { useOwedText } from './useOwedText';

const schema = z.object({ reference: field.shortText });

/** It holds still while sales arrive, so that what is filed is what the owner saw. */
export function FileSheet({ view, onClose }: { view: ReturnView; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, sync, formats } = useShop();
  const [shown, setShown] = useState(view);
  const through = shown.range.to;
  const { figure, caption } = useOwedText()(shown.payable);
  const warnings = useFilingChecks(shown).checks.map(({ title }) => title);
  const form = useZodForm(schema, { reference: '' }, async ({ reference }) => {
    try {
      const id = await fileReturn(operator, { through, reference, shown }, sync);
      onClose();
      router.replace(`/tax-returns/${id}`);
    } catch (error) {
      setShown((await readTaxReturn(operator, { through })) ?? shown);
      throw error;
    }
  });
  return (
    <FormSheet
      form={form}
      title={formatRange(shown.range)}
      submitLabel={t('Mark as filed')}
      onClose={onClose}
    >
      {warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} />}
      <View className="gap-2">
        {shown.balances.map(({ taxId, name, payable }) => (
          <FigureLine key={taxId} label={balanceName(name, t)} value={formats.money(payable)} />
        ))}
        <FigureLine total label={caption} value={figure} />
      </View>
      <Text tone="subtle">
        {t(
          'These figures will not change again. Point Sale sends nothing to the tax office: you enter them there.',
        )}
      </Text>
      <TextField
        form={form}
        name="reference"
        label={t('Reference')}
        hint={t('From the tax office. You can add it later.')}
      />
    </FormSheet>
  );
}
