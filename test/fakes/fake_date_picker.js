import {View} from 'react-native';

/** Fire 'change' with a timestamp on the `date-picker` view to pick a time. */
export function FakeDatePicker() {
  return <View testID="date-picker" />;
}
