import {startOfHour} from 'date-fns/startOfHour';
import {startOfMinute} from 'date-fns/startOfMinute';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {HOUR_MS} from '../../utils/durations';
import {getRegionalLanguageTag} from '../../utils/languages';
import {Button} from '../controls/button';
import {TextButton} from '../controls/text_button';
import {useServices} from '../hooks/use_services';

function getNextFullHour() {
  return startOfHour(Date.now() + HOUR_MS).getTime();
}

export function ReminderTimePicker({initialFireAt, onSubmit, onBack}) {
  const {DatePicker, locale} = useServices();
  const {t, i18n} = useTranslation();
  const [fireAt, setFireAt] = useState(initialFireAt ?? getNextFullHour());
  const languageTags = locale.getLanguageTags();

  return (
    <>
      <DatePicker
        label={t('reminders.pickTime')}
        timestamp={fireAt}
        languageTag={getRegionalLanguageTag(i18n.language, languageTags)}
        onChange={setFireAt}
      />
      <Button
        label={t('reminders.set')}
        onPress={() => onSubmit(startOfMinute(fireAt).getTime())}
      />
      <TextButton label={t('common.back')} onPress={onBack} />
    </>
  );
}
