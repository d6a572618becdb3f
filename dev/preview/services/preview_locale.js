export const previewLocale = {
  getLanguageTags: () => [...navigator.languages],
  uses24HourClock() {
    const format = new Intl.DateTimeFormat(undefined, {hour: 'numeric'});
    return !format.resolvedOptions().hour12;
  },
};
