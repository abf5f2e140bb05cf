import { rawTimeZones } from '@vvo/tzdb';

/** Hermes has no list of zones, and a browser's has their former names, such as Calcutta and Kiev. */
export function timeZoneOptions(current: string) {
  const places = new Map(
    rawTimeZones.map((zone) => [
      zone.name,
      [zone.countryName, ...zone.mainCities].filter(Boolean).join(', '),
    ]),
  );
  return [...new Set([current, 'UTC', ...[...places.keys()].sort()])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
    hint: places.get(value),
  }));
}
