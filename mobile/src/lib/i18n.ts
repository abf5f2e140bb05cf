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
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});
