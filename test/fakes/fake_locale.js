export function createFakeLocale(languageTags = ['en-US']) {
  const locale = {
    languageTags,
    getLanguageTags: () => locale.languageTags,
    uses24HourClock: () => false,
  };
  return locale;
}
