import {createInstance} from 'i18next';

import {FALLBACK_LANGUAGE} from '../utils/languages';
import en from './en.json';
import ja from './ja.json';
import ko from './ko.json';
import zhHans from './zh-Hans.json';
import zhHant from './zh-Hant.json';

export const RESOURCES = {
  en: {translation: en},
  ko: {translation: ko},
  ja: {translation: ja},
  'zh-Hans': {translation: zhHans},
  'zh-Hant': {translation: zhHant},
};

// Hermes lacks Intl.PluralRules, so i18next applies the English plural rule to
// every language: each plural needs both _one and _other in all of them.
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    // React Native's Text does not interpret markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
