import { createInstance } from 'i18next';

import { englishResources, hindiResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources, hi: hindiResources },
  initAsync: false,
  // Strings go to native text; markup writers escape at the point of output.
  interpolation: { escapeValue: false },
});
