import * as field from '@point-sale/core/fields';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { nextRefund, refundableQty, type SaleHistory } from '@point-sale/core/sales/refunds';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import type { Translate } from '@point-sale/till/exports/document';
import { refundSale } from '@point-sale/till/sales/undo';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { ChipsField, NumberField, TextField, ToggleField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/Figures';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';

const refundSchema = (left: number[], fractional: boolean[], formats: NumberFormats, t: Translate) =>
  z.object({
    quantities: z
      .array(typedNumber(formats, 'quantity', field.quantity, 0))
      .superRefine((quantities, context) =>
        left.forEach((most, line) => {
          const qty = quantities[line] ?? 0;
          const refuse = (message: string) => context.addIssue({ code: 'custom', path: [line], message });
          if (qty > most) refuse(t('Only {{left}} can be refunded.', { left: formats.quantity(most) }));
          else if (!fractional[line] && qty % ONE_UNIT !== 0) refuse(t('Enter whole units.'));
        }),
      ),
    method: z.enum(paymentMethods).nullable(),
    writtenOff: z.boolean(),
    reason: field.note,
  });

const chosenLines = (quantities: number[]) =>
  quantities.map((qty, line) => ({ line, qty })).filter(({ qty }) => qty > 0);

export function RefundForm({ history, fractional }: { history: SaleHistory; fractional: boolean[] }) {
  const { t, formats } = useWording();
  const { operator, settings } = useShop();
  const [refundId] = useState(operator.till.newId);
  const { id, data: sale } = history.sale;
  const left = refundableQty(history);
  const schema = refundSchema(left, fractional, formats, t);
  const form = useZodForm(
    schema,
    { quantities: left.map(() => ''), method: null, writtenOff: false, reason: '' },
    async ({ quantities, ...rest }) => {
      await refundSale(operator, { id: refundId, saleId: id, lines: chosenLines(quantities), ...rest });
      router.replace({ pathname: '/sales/[id]/receipt', params: { id, refundId } });
    },
  );
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const { total, taxTotal, rounding, payments } = nextRefund(
    history,
    chosenLines(typed?.quantities ?? []),
    typed?.method ?? null,
    settings.cashStep,
  );
  const amount = formats.money(total + rounding);
  const fillAll = () =>
    form.setValue(
      'quantities',
      left.map((qty) => formats.editable('quantity', qty)),
      { shouldDirty: true, shouldValidate: true },
    );

  return (
    <FormScreen
      form={form}
      title={t('Refund')}
      subtitle={sale.number}
      back={{ pathname: '/sales/[id]', params: { id } }}
      submitLabel={t('Refund {{amount}}', { amount })}
    >
      <Section
        title={t('What comes back')}
        action={<Button variant="outline" label={t('Everything')} onPress={fillAll} />}
      >
        {sale.lines.map(({ name, unit, qty, total: paid }, line) => (
          <View key={line} className="flex-row items-center gap-4 border-b border-rule pb-3">
            <View className="flex-1">
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="small" tone="subtle">
                {t('{{qty}} sold for {{paid}} · {{left}} can come back', {
                  qty: formats.quantity(qty),
                  paid: formats.money(paid),
                  left: formats.quantity(left[line] ?? 0),
                })}
              </Text>
            </View>
            <NumberField
              form={form}
              name={`quantities.${line}`}
              label={t('Quantity of {{name}}', { name })}
              hideLabel
              placeholder="0"
              trailing={unit}
              className="w-36 md:w-48"
            />
          </View>
        ))}
      </Section>
      <ChipsField
        form={form}
        name="method"
        label={t('Pay back by')}
        hint={t('Paid by {{payments}}.', {
          payments:
            sale.payments
              .map((paid) => `${t(methodLabels[paid.method])} ${formats.money(paid.amount)}`)
              .join(', ') || formats.money(0),
        })}
        options={[
          { value: null, label: t('As paid') },
          ...paymentMethods.map((value) => ({ value, label: t(methodLabels[value]) })),
        ]}
      />
      <View className="gap-1">
        {taxTotal > 0 && <FigureLine label={t('Of which tax')} value={formats.money(taxTotal)} />}
        {rounding !== 0 && <FigureLine label={t('Cash rounding')} value={formats.money(rounding)} />}
        <FigureLine total label={t('To pay back')} value={amount} />
        {payments.map((paid) => (
          <FigureLine
            key={paid.method}
            label={t(methodLabels[paid.method])}
            value={formats.money(paid.amount)}
          />
        ))}
      </View>
      <ToggleField
        form={form}
        name="writtenOff"
        label={t('Damaged: write off')}
        hint={t('The goods do not go back into stock.')}
      />
      <TextField form={form} name="reason" label={t('Reason (optional)')} />
    </FormScreen>
  );
}
