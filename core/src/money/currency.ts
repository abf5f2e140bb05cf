import { data as isoCurrencies } from 'currency-codes';

// Metals, test codes and units of account, which no shop takes.
const NOT_MONEY = /^X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX)$/;

const NEWER_THAN_THE_LIST = [{ code: 'XCG', currency: 'Caribbean Guilder', digits: 2 }];

export const currencies = [...isoCurrencies, ...NEWER_THAN_THE_LIST]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, digits }));

const digitsByCode = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const isCurrency = (code: string) => digitsByCode.has(code);

/** From ISO 4217. `Intl` gives IDR, HUF and others a different count. */
export function currencyDigits(code: string): number {
  const digits = digitsByCode.get(code);
  if (digits === undefined) throw new Error(`Unknown currency ${code}`);
  return digits;
}
