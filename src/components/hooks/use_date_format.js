import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {createDateFormat} from '../../utils/date_format';
import {getRegionalLanguageTag} from '../../utils/languages';
import {useServices} from './use_services';

/** Returns `{formatTime, formatDate, formatDateTime}` for the app language. */
export function useDateFormat() {
  const {locale} = useServices();
  const {t, i18n} = useTranslation();
  const {language} = i18n;

  return useMemo(
    () =>
      createDateFormat({
        languageTag: getRegionalLanguageTag(language, locale.getLanguageTags()),
        uses24HourClock: locale.uses24HourClock(),
        t,
      }),
    [language, locale, t],
  );
}
