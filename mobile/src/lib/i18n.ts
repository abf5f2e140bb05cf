import type { Wording } from '@point-sale/till/receipts/wording';
import { getCalendars, getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const deviceLocale = getLocales()[0].languageTag;
export const deviceCurrency = getLocales()[0].currencyCode;
export const deviceTimeZone = getCalendars()[0].timeZone ?? 'UTC';

/** The English sentence is its own key, so a translation is one JSON file of sentences added to `resources`. */
export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: {} } },
  fallbackLng: false,
  ignoreJSONStructure: false,
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

const sentences = new Map<string, string>();

/** Looking a sentence up costs as much as drawing it, so one with no blanks to fill is looked up once. */
export const translate: Wording['t'] = (template, replace) => {
  if (replace) return i18n.t(template, { replace });
  const sentence = sentences.get(template) ?? i18n.t(template);
  sentences.set(template, sentence);
  return sentence;
};
