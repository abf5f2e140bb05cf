import { groupBy } from '@point-sale/core/collections';
import { costOfPack } from '@point-sale/core/purchasing/packs';
import type { Terms } from '@point-sale/till/purchasing/listings';
import { priceHeadings } from '@point-sale/till/purchasing/price-list/columns';
import type { PlannedPrice } from '@point-sale/till/purchasing/price-list/import';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoodsText } from '@/components/purchasing/useGoodsText';
import { List } from '@/components/shared/List';
import { inMemory } from '@/components/shared/Loaded';
import { ColumnMapping } from '@/components/spreadsheet/ColumnMapping';
import { FaultyRow } from '@/components/spreadsheet/FaultyRow';
import { SheetChoice } from '@/components/spreadsheet/SheetChoice';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { ChipGroup } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/lib/errors';
import { useTermsTexts } from './ListingRow';
import type { PriceListFile } from './usePriceListFile';

type Outcome = PlannedPrice['outcome'];
const outcomeLabels: Record<Outcome, string> = {
  error: 'Errors',
  changed: 'Changed',
  new: 'New',
  unchanged: 'Unchanged',
  unknown: 'Not in your catalog',
};

const packOf = (terms: Terms | null) => terms && { packSize: terms.packSize, packCost: terms.packCost ?? 0 };

function MatchedRow({ product, before, after }: Extract<PlannedPrice, { after: Terms }>) {
  const { t } = useTranslation();
  const { price, rise } = useGoodsText();
  const was = packOf(before);
  const [from = 0, to = 0] = [was, packOf(after)].map((pack) => (pack ? costOfPack(pack) : 0));
  const moved = rise(from, to);
  const badges = was && moved && (
    <>
      <Text variant="small">{t('Was {{price}}', { price: price(was) })}</Text>
      <Badge label={moved} tone={to > from ? 'warning' : 'success'} />
    </>
  );
  return <Row title={product.name} {...useTermsTexts(after)} badges={badges} />;
}

function PlannedRow({ plan }: { plan: PlannedPrice }) {
  const { t } = useTranslation();
  const { number, name, code, barcode } = plan.row;
  const product = name ?? code ?? barcode ?? '';
  if (plan.outcome === 'error') {
    const { field, value = '', refusal } = plan.fault;
    return <FaultyRow {...{ number, product, value, refusal }} column={field && priceHeadings[field]} />;
  }
  if (plan.outcome !== 'unknown') return <MatchedRow {...plan} />;
  return (
    <Row
      title={product}
      subtitle={[t('Row {{number}}', { number }), code, barcode].filter(Boolean).join(' · ')}
    />
  );
}

/** How the file is read, and then what each row would do. */
export function PriceListPreview({
  file,
  onRevise,
}: {
  file: PriceListFile;
  onRevise: (file: PriceListFile) => void;
}) {
  const { t } = useTranslation();
  const { tables, table, chosen, preview } = file;
  const groups = useMemo(() => groupBy(preview.planned, ({ outcome }) => outcome), [preview]);
  const outcomes = (Object.keys(outcomeLabels) as Outcome[]).filter((outcome) => groups.has(outcome));
  const [picked, setPicked] = useState<Outcome>();
  const shown = outcomes.find((outcome) => outcome === picked) ?? outcomes[0] ?? 'new';

  const header = (
    <View className="gap-4 p-4 md:px-6">
      <SheetChoice
        {...{ tables, table }}
        onChange={(next) => onRevise({ ...file, table: next, chosen: {} })}
      />
      {preview.question && <Banner tone="warning" text={errorText(preview.question)} />}
      <Section title={t('Columns')}>
        <ColumnMapping
          labels={priceHeadings}
          required={[]}
          columns={table.columns}
          mapping={preview.mapping}
          onChange={(field, column) => {
            const others = Object.entries(chosen).filter(([, other]) => !column || other !== column);
            onRevise({ ...file, chosen: { ...Object.fromEntries(others), [field]: column } });
          }}
        />
      </Section>
      <ChipGroup
        label={t('Show')}
        options={outcomes.map((value) => ({
          value,
          label: `${t(outcomeLabels[value])} ${groups.get(value)?.length}`,
        }))}
        value={shown}
        onChange={setPicked}
      />
      {shown === 'error' && (
        <Banner
          tone="warning"
          text={t('Rows with errors are left out. You can correct them and import the file again.')}
        />
      )}
      {shown === 'unknown' && (
        <Banner text={t('These are left out. To sell them, import the file under Products first.')} />
      )}
    </View>
  );
  return (
    <List
      query={inMemory(groups.get(shown) ?? [])}
      header={header}
      empty={null}
      renderRow={(plan) => (
        <View className="px-4 md:px-6">
          <PlannedRow plan={plan} />
        </View>
      )}
    />
  );
}
