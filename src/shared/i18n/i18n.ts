// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type FormatterModule } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The built-in formatter follows the catalogue's language; numbers must follow the phone's locale. */
const localeNumberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: value => (typeof value === 'number' ? formatNumber(value) : value),
};

export const i18n = createInstance();

i18n
  .use(localeNumberFormatter)
  .use(initReactI18next)
  .init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders plain text, so HTML escaping would corrupt users' text.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
