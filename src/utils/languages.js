export const LANGUAGE_NAMES = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};
export const FALLBACK_LANGUAGE = 'en';

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

function getLanguageOfTag(languageTag) {
  const [languageCode] = languageTag.split('-');
  if (languageCode !== 'zh') {
    return languageCode;
  }
  return TRADITIONAL_CHINESE_PATTERN.test(languageTag) ? 'zh-Hant' : 'zh-Hans';
}

/** `languageTags` are BCP 47 tags in the user's order of preference. */
export function resolveLanguage(languageTags) {
  const supportedLanguage = languageTags
    .map(getLanguageOfTag)
    .find(language => language in LANGUAGE_NAMES);
  return supportedLanguage ?? FALLBACK_LANGUAGE;
}

/** Returns the user's regional form of `language`, such as en-GB for en. */
export function getRegionalLanguageTag(language, languageTags) {
  return (
    languageTags.find(tag => getLanguageOfTag(tag) === language) ?? language
  );
}
