import type { ReportedDocument } from '@point-sale/core/reports/tax-documents';
import type { Operator } from '@point-sale/till/operations/operator';
import type { TracedDocument, Tracing } from '@point-sale/till/reports/tax-documents';
import { taxDocumentName } from '@point-sale/till/reports/wording';
import type { Topic } from '@point-sale/till/syncing/status';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openDocument } from '@/components/purchasing/open-document';
import { Loaded } from '@/components/shared/Loaded';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import type { OpenedFigures } from './opened-figures';

const PAGE = 40;

function open({ kind, shownIn: id }: ReportedDocument) {
  if (kind === 'sale' || kind === 'refund') router.push(`/sales/${id}`);
  else if (kind === 'expense') router.push(`/expenses/${id}`);
  else if (kind !== 'missing') openDocument({ id, type: kind });
}

function DocumentRow({ document }: { document: TracedDocument }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const { kind, day, number, party, invoiceNumber, isAdjustment, base, tax } = document;
  return (
    <Row
      title={[party, invoiceNumber || number].filter(Boolean).join(' · ') || taxDocumentName(kind, t)}
      subtitle={`${taxDocumentName(kind, t)} · ${formatDay(day)}`}
      badges={isAdjustment && <Badge tone="warning" label={t('Adjustment')} />}
      figure={money(base)}
      caption={t('Tax {{amount}}', { amount: money(tax) })}
      onPress={kind === 'missing' ? undefined : () => open(document)}
    />
  );
}

interface Source<Of> {
  query: ((operator: Operator, of: Of, tracing: Tracing) => Promise<TracedDocument[]>) & {
    reads: readonly Topic[];
  };
  /** The report's scope, or the return. */
  of: Of;
}

function Documents<Of>({ query, of, figure }: Source<Of> & Pick<Tracing, 'figure'>) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  return (
    <Loaded query={useTillQuery(query, of, { figure, limit })}>
      {(documents) => (
        <View>
          {documents.length === 0 && <Text tone="subtle">{t('No document is part of this figure.')}</Text>}
          {documents.map((document) => (
            <DocumentRow key={`${document.id} ${document.isAdjustment}`} document={document} />
          ))}
          {documents.length === limit && (
            <Button variant="ghost" label={t('Show more')} onPress={() => setLimit(limit + PAGE)} />
          )}
        </View>
      )}
    </Loaded>
  );
}

/** The documents that add up to a figure. Each of them opens. */
export function TaxDocumentsSheet<Of>({
  opened: { title, choices },
  onClose,
  ...source
}: Source<Of> & { opened: OpenedFigures; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const [index, setIndex] = useState(
    Math.max(
      choices.findIndex(({ base, tax }) => !!base || !!tax),
      0,
    ),
  );
  const chosen = choices[index];
  const options = choices.map(({ label }, value) => ({ value, label: t(label) }));
  // It steps aside while one of its documents is open, and is there again on the way back.
  if (!useIsFocused() || !chosen) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > 1 && (
        <ChipGroup label={t('Figure')} options={options} value={index} onChange={setIndex} />
      )}
      <View className="gap-1 px-3">
        {chosen.base !== undefined && <FigureLine label={t('Without tax')} value={money(chosen.base)} />}
        <FigureLine label={t('Tax')} value={money(chosen.tax)} />
      </View>
      <Documents key={index} {...source} figure={chosen.figure} />
    </Sheet>
  );
}
