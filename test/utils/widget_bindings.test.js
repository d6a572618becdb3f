import {selectActiveWidget} from '../../src/utils/widget_bindings';

it.each([
  ['keeps the oldest widget without an earlier choice', [], '3', ['3', '1']],
  ['replaces the widget selected longest ago', ['3', '1'], '2', ['2', '3']],
  ['keeps both when an active widget is selected', ['3', '1'], '1', ['1', '3']],
  ['drops a removed widget', ['9', '2'], '3', ['3', '2']],
])('selectActiveWidget %s', (_, activeIds, widgetId, expectedIds) => {
  expect(selectActiveWidget(['1', '2', '3'], activeIds, widgetId)).toEqual(
    expectedIds,
  );
});
