import { createInstance } from 'i18next';

import { common } from './en/common';
import { compare } from './en/compare';
import { discover } from './en/discover';
import { guide } from './en/guide';
import { importMessages } from './en/importMessages';
import { journal } from './en/journal';
import { passport } from './en/passport';
import { settings } from './en/settings';
import { styles } from './en/styles';
import { transfer } from './en/transfer';

const english = {
  common,
  compare,
  discover,
  guide,
  importMessages,
  journal,
  passport,
  settings,
  styles,
  transfer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
