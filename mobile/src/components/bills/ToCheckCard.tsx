import type { PurchaseDocument } from '@point-sale/core/purchasing/documents';
import type { Vendor } from '@point-sale/core/purchasing/schemas';
import { keepBoth, type ToCheck } from '@point-sale/till/purchasing/to-check';
import { documentName, ledgerTypeName, termsName } from '@point-sale/till/purchasing/wording';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openDocument } from '@/components/purchasing/open-document';
import { ReverseButton } from '@/components/purchasing/ReverseButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMerge } from '@/components/vendors/MergeSheet';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { formatDateTime } from '@/lib/dates';

function listed(document: PurchaseDocument) {
  const blank = { id: document.id, invoiceNumber: '' };
  if (document.kind === 'vendorEntry') return { ...blank, ...document.data };
  const amount = document.kind === 'delivery' ? document.total : document.data.total;
  return { ...blank, type: document.kind, reference: document.data.number, amount };
}

function DocumentRow({ document }: { document: PurchaseDocument }) {
  const { t } = useTranslation();
  const { users, store, formats } = useShop();
  const entry = listed(document);
  const { invoice, paidNow } = document.kind === 'delivery' ? document : {};
  const who = users.find(({ id }) => id === document.actorId)?.displayName;
  return (
    <Row
      title={documentName(entry, t)}
      subtitle={[who, formatDateTime(document.at, store.timeZone)].filter(Boolean).join(' · ')}
      badges={
        <>
          {invoice && <Badge label={t('Invoice {{number}}', { number: invoice.data.number })} />}
          {paidNow && <Badge label={t('Paid now')} />}
        </>
      }
      figure={formats.money(entry.amount)}
      onPress={() => openDocument(entry)}
    />
  );
}

function VendorRow({ vendor: { id, name, termsDays, contactName, phone } }: { vendor: Vendor }) {
  const { t } = useTranslation();
  const details = [termsName(termsDays, t), contactName, phone].filter(Boolean).join(' · ');
  return <Row title={name} subtitle={details} onPress={() => router.push(`/vendors/${id}`)} />;
}

function Card({
  title,
  about,
  actions,
  children,
}: {
  title: string;
  about: string;
  actions: ReactNode;
  children?: ReactNode;
}) {
  return (
    <View role="group" aria-label={title} className="border border-rule">
      <View className="border-b border-rule p-3">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="subtle">
          {about}
        </Text>
      </View>
      {children}
      <View className="flex-row flex-wrap gap-2 p-3">{actions}</View>
    </View>
  );
}

export function ToCheckCard({ item }: { item: ToCheck }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const keep = useAction((ids: [string, string]) => keepBoth(operator, ids));
  const merge = useMerge();
  if (item.kind === 'order') {
    return (
      <Card
        title={t('Two tablets worked on {{number}}', { number: item.number })}
        about={item.vendorName}
        actions={<Button label={t('Open order')} onPress={() => router.push(`/orders/${item.id}`)} />}
      />
    );
  }

  const keepButton = (
    <Button
      variant="ghost"
      label={t('Both are real')}
      busy={keep.busy}
      onPress={() => keep.run([item.original.id, item.duplicate.id])}
    />
  );
  if (item.kind === 'vendor') {
    const { original, duplicate } = item;
    const mergeButton = (
      <Button variant="outline" label={t('Merge')} onPress={() => merge.run(duplicate, original)} />
    );
    return (
      <Card
        title={t('Vendor added twice?')}
        about={t('Merging makes them one account.')}
        actions={
          <>
            {mergeButton}
            {keepButton}
          </>
        }
      >
        <VendorRow vendor={original} />
        <VendorRow vendor={duplicate} />
      </Card>
    );
  }
  const undoLabel = item.duplicate.kind === 'invoice' ? t('Withdraw the second') : t('Reverse the second');
  const undoButton = (
    <ReverseButton label={undoLabel} document={item.duplicate} reason={t('Entered twice')} />
  );
  return (
    <Card
      title={t('{{document}} entered twice?', { document: ledgerTypeName(item.kind, t) })}
      about={item.vendorName}
      actions={
        <>
          {undoButton}
          {keepButton}
        </>
      }
    >
      <DocumentRow document={item.original} />
      <DocumentRow document={item.duplicate} />
    </Card>
  );
}
