import {StyleSheet, useColorScheme} from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

import {useColors} from '../theme/colors';

/** An inline date and time wheel. `onChange` receives epoch milliseconds. */
export function DatePicker({label, timestamp, languageTag, onChange}) {
  const colors = useColors();
  const colorScheme = useColorScheme();

  return (
    <NativeDatePicker
      accessibilityLabel={label}
      mode="datetime"
      date={new Date(timestamp)}
      locale={languageTag}
      is24hourSource="device"
      theme={colorScheme === 'dark' ? 'dark' : 'light'}
      dividerColor={colors.accent}
      onDateChange={date => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
