import { movesMoney, statesTax, type VendorEntryType } from '@point-sale/core/purchasing/ledger-schemas';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { documentName, ledgerTypeName } from '@point-sale/till/purchasing/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MethodField } from '@/components/bills/MethodField';
import { TaxDayField } from '@/components/filing/TaxDayField';
import { DayField, FieldRow, half, NumberField, TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Chip } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/lib/dates';
import { confirm, notify } from '@/stores/feedback';
import { creditedBy, entrySchema, openAccount, openOn, type Account } from './entry-form';
import { NamesField, TaxFields } from './EntryParts';

export interface EntryStart {
  vendorId: string;
  type: VendorEntryType;
  billIds?: string[];
  returnIds?: string[];
}

type EntrySheetProps = EntryStart & { onClose: () => void };

/** Asks before a payment of more than is owed, which is usually a slip of the finger. */
function useOverpaying() {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  return async (account: Account, { amount, billIds }: { amount: number; billIds: string[] }) => {
    const owed = billIds.length > 0 ? openOn(account, billIds) : Math.max(account.vendor.balance, 0);
    const figures = { amount: money(amount), owed: money(owed), extra: money(amount - owed) };
    const message =
      billIds.length > 0
        ? t(
            'Only {{owed}} is open on these bills. The other {{extra}} goes to other bills, or stays as credit.',
            figures,
          )
        : t('You owe {{owed}}. The other {{extra}} stays as credit with the vendor.', figures);
    return (
      amount <= owed ||
      confirm({ title: t('Pay more than you owe?'), message, confirmLabel: t('Pay {{amount}}', figures) })
    );
  };
}

function EntryFormSheet({
  account,
  vendorId,
  type,
  billIds = [],
  returnIds = [],
  onClose,
}: EntrySheetProps & { account: Account }) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const { money, editable } = formats;
  const [id] = useState(operator.till.newId);
  const mayPay = useOverpaying();
  const name = ledgerTypeName(type, t);
  const proposed = type === 'payment' ? openOn(account, billIds) : creditedBy(account, returnIds);
  const blank = { day, billIds, returnIds, rateId: null, tax: '', reference: '', note: '' };
  const form = useZodForm(
    entrySchema(formats, type),
    {
      ...blank,
      amount: proposed > 0 ? editable('money', proposed) : '',
      method: movesMoney(type) ? 'cash' : null,
    },
    async (entry) => {
      if (type === 'payment' && !(await mayPay(account, entry))) return;
      await addVendorEntry(operator, { ...entry, id, type, vendorId, tax: entry.rateId ? entry.tax : null });
      onClose();
      notify(t('{{entry}} of {{amount}} recorded.', { entry: name, amount: money(entry.amount) }));
    },
  );
  const EntryDayField = statesTax(type) ? TaxDayField : DayField;
  const { balance, overdue } = account.vendor;
  const shortcuts = [
    { label: t('Pay in full'), amount: type === 'payment' ? balance : 0 },
    { label: t('Pay what is overdue'), amount: type === 'payment' && overdue < balance ? overdue : 0 },
    { label: t('All of the credit'), amount: type === 'vendorRefund' ? -balance : 0 },
  ].filter(({ amount }) => amount > 0 && billIds.length === 0);
  function fillIn(amount: number) {
    form.setValue('billIds', []);
    form.setValue('amount', editable('money', amount), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <View>
        <Text variant="strong">{account.vendor.name}</Text>
        <FigureLine label={balance < 0 ? t('In credit') : t('Owed')} value={money(Math.abs(balance))} />
      </View>
      <FieldRow>
        <NumberField
          form={form}
          name="amount"
          label={t('Amount')}
          signed={type === 'opening'}
          autoFocus
          className={half}
        />
        <EntryDayField form={form} name="day" label={t('Date')} latest={day} className={half} />
      </FieldRow>
      {shortcuts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {shortcuts.map(({ label, amount }) => (
            <Chip key={label} label={label} onPress={() => fillIn(amount)} />
          ))}
        </View>
      )}
      {movesMoney(type) && <MethodField form={form} name="method" />}
      <FieldRow>
        <TextField form={form} name="reference" label={t('Reference')} className={half} />
        <TextField form={form} name="note" label={t('Note')} className={half} />
      </FieldRow>
      {type === 'creditNote' && (
        <NamesField
          form={form}
          name="returnIds"
          label={t('For returns')}
          options={account.returns.map((made) => ({
            id: made.id,
            label: made.number,
            hint: `${money(made.total)} · ${formatDay(made.day)}`,
          }))}
          amountOf={(ids) => creditedBy(account, ids)}
        />
      )}
      {(type === 'payment' || type === 'creditNote') && (
        <NamesField
          form={form}
          name="billIds"
          label={t('For bills')}
          hint={t('With none ticked, the earliest due is settled first.')}
          options={account.bills.map((bill) => ({
            id: bill.id,
            label: documentName(bill, t),
            hint: t('{{amount}} · Due {{due}}', { amount: money(bill.open), due: formatDay(bill.dueDay) }),
          }))}
          amountOf={type === 'payment' ? (ids) => openOn(account, ids) : undefined}
        />
      )}
      {statesTax(type) && <TaxFields {...{ form, id, vendorId, type }} />}
    </FormSheet>
  );
}

/** Records a payment, a credit note, a charge, a refund from the vendor or an opening balance. */
export function EntrySheet(props: EntrySheetProps) {
  const { data: account, isFetching, isFetchedAfterMount } = useTillQuery(openAccount, props.vendorId);
  // The amount is proposed once, so it must not come from what an earlier sheet had read.
  const isCurrent = isFetchedAfterMount || !isFetching;
  return account && isCurrent ? <EntryFormSheet {...props} account={account} /> : null;
}
