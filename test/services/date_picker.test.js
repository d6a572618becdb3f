import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';

// The library reads its native module on import.
NativeModules.RNDatePicker = {addListener() {}, removeListeners() {}};
const {DatePicker} = require('../../src/services/date_picker');

function renderNativePicker(onChange) {
  render(
    <DatePicker
      label="Time"
      timestamp={1799535600000}
      languageTag="ko-KR"
      onChange={onChange}
    />,
  );
  return screen.getByLabelText('Time');
}

it('shows the timestamp inline in the app language', () => {
  expect(renderNativePicker().props).toMatchObject({
    mode: 'datetime',
    date: '2027-01-09T23:00:00.000Z',
    locale: 'ko-KR',
  });
});

it('reports a native change in epoch milliseconds', () => {
  const onChange = jest.fn();
  const picker = renderNativePicker(onChange);
  const nativeEvent = Platform.select({
    ios: {timestamp: 1799589600000},
    android: {id: picker.props.id, date: '2027-01-10T14:00:00.000Z'},
  });

  fireEvent(picker, 'change', {nativeEvent});

  expect(onChange).toHaveBeenCalledWith(1799589600000);
});
