import {lightFormat} from 'date-fns/lightFormat';
import {useColorScheme} from 'react-native';

import {useColors} from '../../../src/theme/colors';
import './preview_services.css';

export function PreviewDatePicker({label, timestamp, onChange}) {
  const colors = useColors();
  const colorScheme = useColorScheme();

  function handleChange({target}) {
    // The value is empty while a field is incomplete.
    if (target.value) {
      onChange(new Date(target.value).getTime());
    }
  }

  return (
    <input
      type="datetime-local"
      className="system-date-picker"
      aria-label={label}
      defaultValue={lightFormat(timestamp, "yyyy-MM-dd'T'HH:mm")}
      onChange={handleChange}
      style={{colorScheme, color: colors.text, backgroundColor: colors.fill}}
    />
  );
}
