import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { common } from './en/common';
import { debrief } from './en/debrief';
import { overview } from './en/overview';
import { record } from './en/record';
import { refusal } from './en/refusal';

const translation = {
  ...common,
  ...account,
  ...debrief,
  ...overview,
  ...record,
  refusal,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native draws text, never markup.
  interpolation: { escapeValue: false },
});
