import { COST_DIGITS, PERCENT_DIGITS, QUANTITY_DIGITS } from './arithmetic';
import { currencyDigits } from './currency';
import { decimalText, parseDecimal, type DecimalMark } from './decimal';

export type NumberKind = 'money' | 'cost' | 'quantity' | 'percent' | 'whole';
export type NumberFormats = ReturnType<typeof numberFormats>;

/** How one business's numbers are shown and typed in one locale. */
export function numberFormats(currency: string, locale: string) {
  const digits = currencyDigits(currency);
  const decimalMark: DecimalMark = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
  const decimals: Record<NumberKind, [most: number, least: number]> = {
    money: [digits, digits],
    cost: [COST_DIGITS, digits],
    quantity: [QUANTITY_DIGITS, 0],
    percent: [PERCENT_DIGITS, 0],
    whole: [0, 0],
  };
  /** As `1234.50`, whatever the locale. */
  const plain = (kind: NumberKind, value: number) => decimalText(value, ...decimals[kind]);

  function display(kind: NumberKind, options?: Intl.NumberFormatOptions) {
    const [maximumFractionDigits, minimumFractionDigits] = decimals[kind];
    const format = new Intl.NumberFormat(locale, {
      ...options,
      maximumFractionDigits,
      minimumFractionDigits,
    });
    return (value: number) => format.format(plain(kind, value) as `${number}`);
  }
  const percent = display('percent');

  return {
    currency,
    digits,
    decimalMark,
    plain,
    money: display('money', { style: 'currency', currency }),
    /** Money with no currency sign, for columns and printers. */
    amount: display('money'),
    cost: display('cost', { style: 'currency', currency }),
    /** A cost with no currency sign, for columns. */
    costAmount: display('cost'),
    quantity: display('quantity'),
    percent: (value: number) => `${percent(value)}%`,
    /** The text to put in an input; `parse` reads it back. */
    editable: (kind: NumberKind, value: number) => plain(kind, value).replace('.', decimalMark),
    parse: (kind: NumberKind, text: string) => parseDecimal(text, decimals[kind][0], decimalMark),
  };
}
