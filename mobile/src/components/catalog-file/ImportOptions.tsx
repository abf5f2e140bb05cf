import type { Overwrites } from '@point-sale/till/catalog/file/selection';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/ui/Toggle';
import { useShop } from '@/hooks/useShop';
import type { FileChoiceProps } from './FileColumns';

export interface ImportOptionsProps extends FileChoiceProps {
  overwrites: Overwrites;
  onOverwrite: (overwrites: Overwrites) => void;
}

/** What an import does only when asked. Each shows only if the file gives cause. */
export function ImportOptions({ file, onRevise, overwrites, onOverwrite }: ImportOptionsProps) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { choices, preview } = file;
  const { costs, stocks, unpriced } = useMemo(
    () => ({
      costs: preview.planned.filter(({ changes }) => changes.includes('cost')).length,
      stocks: preview.planned.filter(({ changes }) => changes.includes('stock')).length,
      unpriced: preview.errors.some(({ refusal }) => refusal.code === 'noPrice'),
    }),
    [preview],
  );
  const differing = (count: number) =>
    t('It differs for {{count}} products that you already have.', {
      count,
      defaultValue_one: 'It differs for 1 product that you already have.',
    });
  return (
    <>
      {costs > 0 && (
        <Toggle
          label={t("Use the file's cost")}
          hint={differing(costs)}
          value={!!overwrites.cost}
          onChange={(cost) => onOverwrite({ ...overwrites, cost })}
        />
      )}
      {stocks > 0 && (
        <Toggle
          label={t("Use the file's stock")}
          hint={differing(stocks)}
          value={!!overwrites.stock}
          onChange={(stock) => onOverwrite({ ...overwrites, stock })}
        />
      )}
      {(unpriced || choices.allowUnpriced) && (
        <Toggle
          label={t('Import products with no price at {{zero}}', { zero: formats.money(0) })}
          hint={t('Give them a price before you sell them.')}
          value={!!choices.allowUnpriced}
          onChange={(allowUnpriced) => onRevise({ ...file, choices: { ...choices, allowUnpriced } })}
        />
      )}
    </>
  );
}
