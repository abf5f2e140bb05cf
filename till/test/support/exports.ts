import { numberFormats } from '@point-sale/core/money/formats';
import { read, utils } from 'xlsx';

export const exportJob = (format = 'xlsx', currency = 'USD', extras = {}) => ({
  format,
  formats: numberFormats(currency, 'en-US'),
  t: (template, params = {}) => template.replace(/{{(\w+)}}/g, (_, name) => params[name]),
  ...extras,
});

/** Each sheet's rows, as objects keyed by its header. */
export function sheetsOf(bytes) {
  const { Sheets } = read(bytes, { dense: true, cellHTML: false, cellText: false });
  return Object.fromEntries(
    Object.entries(Sheets).map(([name, sheet]) => [name, utils.sheet_to_json(sheet)]),
  );
}
