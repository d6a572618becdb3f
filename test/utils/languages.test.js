import {
  getRegionalLanguageTag,
  resolveLanguage,
} from '../../src/utils/languages';

it.each([
  [['en-GB'], 'en'],
  [['ko-KR'], 'ko'],
  [['ja'], 'ja'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['fr-FR'], 'en'],
])('resolves the system languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

it.each([
  ['en', ['ko-KR', 'en-GB'], 'en-GB'],
  ['ja', ['en-US'], 'ja'],
])('formats %s on a %j system as %s', (language, languageTags, expected) => {
  expect(getRegionalLanguageTag(language, languageTags)).toBe(expected);
});
