import { currencies } from '@point-sale/core/money/currency';
import { timeZoneOptions } from '@/components/stores/time-zones';
import { bestMatches } from '@/lib/best-matches';

test('every currency is found first by its own code', () => {
  const options = currencies.map(({ code, name }) => ({ label: code, hint: name }));
  for (const { code } of currencies) expect(bestMatches(options, code.toLowerCase())[0].label).toBe(code);
  expect(bestMatches(options, 'Euro')[0].label).toBe('EUR');
});

test.each([
  ['Kolkata', 'Asia/Kolkata'],
  ['kyiv', 'Europe/Kyiv'],
  ['Kathmandu', 'Asia/Kathmandu'],
  ['Oslo', 'Europe/Oslo'],
  ['Mumbai', 'Asia/Kolkata'],
  ['new york', 'America/New_York'],
])('%s finds the time zone %s', (search, zone) => {
  expect(bestMatches(timeZoneOptions('UTC'), search)[0].value).toBe(zone);
});
