import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
// i18next chooses plurals through Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { en } from './en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native shows text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
