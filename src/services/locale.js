import {getLocales, uses24HourClock} from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),
  uses24HourClock,
};
