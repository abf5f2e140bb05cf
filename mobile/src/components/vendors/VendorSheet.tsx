import { reclaimsTax } from '@point-sale/core/business/schemas';
import * as field from '@point-sale/core/fields';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { vendor as vendorSchema, type Vendor } from '@point-sale/core/purchasing/schemas';
import { taxOfNewVendor } from '@point-sale/till/purchasing/vendor-tax';
import { blankVendor, saveVendor } from '@point-sale/till/purchasing/vendors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField, DayField, FieldRow, half, NumberField, TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/lib/typed-numbers';

const schemaOf = (formats: NumberFormats) =>
  vendorSchema.omit({ id: true, archived: true, mergedIntoId: true }).extend({
    termsDays: typedNumber(formats, 'whole', vendorSchema.shape.termsDays, 0),
    leadDays: typedNumber(formats, 'whole', vendorSchema.shape.leadDays, 0),
    daysBetweenOrders: typedNumber(formats, 'whole', vendorSchema.shape.daysBetweenOrders, 0),
    amount: typedNumber(formats, 'money', field.signedAmount, 0),
    day: field.day,
  });

interface VendorSheetProps {
  /** Left out for a new vendor. */
  vendor?: Vendor;
  onSaved?: (vendorId: string) => void;
  onClose: () => void;
}

export function VendorSheet({ vendor, onSaved, onClose }: VendorSheetProps) {
  const { t } = useTranslation();
  const { operator, business, formats, day: today } = useShop();
  const [id] = useState(() => vendor?.id ?? operator.till.newId());
  const shown = vendor ?? { ...blankVendor, name: '', tax: taxOfNewVendor(business) };
  const days = {
    termsDays: String(shown.termsDays),
    leadDays: String(shown.leadDays),
    daysBetweenOrders: String(shown.daysBetweenOrders),
  };
  const form = useRecordForm(
    schemaOf(formats),
    { record: { ...shown, ...days, amount: '', day: today }, isNew: !vendor },
    async ({ amount = 0, day, ...changed }) => {
      await saveVendor(operator, { ...changed, id, opening: { amount, day } });
      onClose();
      onSaved?.(id);
    },
  );
  const daysField = { form, keyboardType: 'number-pad', className: half } as const;
  return (
    <FormSheet form={form} title={vendor ? t('Edit vendor') : t('New vendor')} onClose={onClose}>
      <TextField form={form} name="name" label={t('Name')} autoFocus={!vendor} />
      <FieldRow>
        <TextField form={form} name="contactName" label={t('Contact')} className={half} />
        <TextField form={form} name="phone" label={t('Phone')} keyboardType="phone-pad" className={half} />
      </FieldRow>
      <FieldRow>
        <TextField
          form={form}
          name="email"
          label={t('E-mail')}
          keyboardType="email-address"
          autoCapitalize="none"
          className={half}
        />
        <NumberField {...daysField} name="termsDays" label={t('Days to pay')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          {...daysField}
          name="leadDays"
          label={t('Lead days')}
          hint={t('From order to delivery')}
        />
        <NumberField
          {...daysField}
          name="daysBetweenOrders"
          label={t('Days between orders')}
          className="grow basis-56"
        />
      </FieldRow>
      {reclaimsTax(business) && (
        <FieldRow>
          <ChipsField
            form={form}
            name="tax"
            label={t('Tax on their costs')}
            options={[
              { value: 'added', label: t('Added') },
              { value: 'included', label: t('Included') },
              { value: 'none', label: t('None') },
            ]}
          />
          <TextField form={form} name="taxNumber" label={t('Tax number')} className={half} />
        </FieldRow>
      )}
      {!vendor && (
        <FieldRow>
          <NumberField
            form={form}
            name="amount"
            signed
            label={t('Opening balance')}
            hint={t('What you owe already. Negative is credit.')}
            className={half}
          />
          <DayField form={form} name="day" label={t('Owed since')} latest={today} className={half} />
        </FieldRow>
      )}
      <TextField form={form} name="notes" label={t('Notes')} multiline />
    </FormSheet>
  );
}
