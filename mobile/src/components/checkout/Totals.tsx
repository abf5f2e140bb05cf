import type { Priced } from '@point-sale/core/sales/pricing';
import { chargedRates } from '@point-sale/till/receipts/receipt';
import { rateLabel } from '@point-sale/till/receipts/wording';
import { FigureLine } from '@/components/ui/Figures';
import { useWording } from '@/hooks/useWording';

/** The steps from a cart's or a sale's lines to its total. */
export function Totals({ priced, exemption }: { priced: Priced; exemption: string | null }) {
  const wording = useWording();
  const { t, formats } = wording;
  return (
    <>
      <FigureLine label={t('Subtotal')} value={formats.money(priced.subtotal)} />
      {priced.discountTotal > 0 && (
        <FigureLine label={t('Discounts')} value={formats.money(-priced.discountTotal)} />
      )}
      {chargedRates({ lines: priced.lines, exemption }).map(({ rate, tax }) => (
        <FigureLine
          key={rate.id}
          label={rateLabel(rate, wording)}
          value={formats.money(tax)}
          tone={rate.inclusive ? 'subtle' : undefined}
        />
      ))}
      {exemption !== null && (
        <FigureLine label={t('Tax exempt: {{reason}}', { reason: exemption })} value={formats.money(0)} />
      )}
    </>
  );
}
