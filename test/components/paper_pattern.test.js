import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';

import {PaperPattern} from '../../src/components/paper/paper_pattern';

function renderPattern(props) {
  render(
    <PaperPattern
      themeId="kraft"
      colorHex="#D2AC7C"
      lineHeight={20}
      width={90}
      height={60}
      scale={1}
      {...props}
    />,
  );
}

function queryParts(testId) {
  return screen.queryAllByTestId(testId, {includeHiddenElements: true});
}

it.each([
  ['kraft', 'plain', {rowCount: 0, columnCount: 0, dotRowCount: 0}],
  ['kraft', 'lined', {rowCount: 4, columnCount: 0, dotRowCount: 0}],
  ['kraft', 'grid', {rowCount: 4, columnCount: 5, dotRowCount: 0}],
  ['kraft', 'dot', {rowCount: 0, columnCount: 0, dotRowCount: 3}],
  ['kraft', 'legal', {rowCount: 4, columnCount: 2, dotRowCount: 0}],
  ['notebook', 'plain', {rowCount: 4, columnCount: 0, dotRowCount: 0}],
  ['notebook', 'dot', {rowCount: 0, columnCount: 0, dotRowCount: 3}],
])(
  'draws %s with the %s pattern as %j',
  (themeId, paperPattern, expectedCounts) => {
    renderPattern({themeId, paperPattern});

    expect({
      rowCount: queryParts('pattern-row').length,
      columnCount: queryParts('pattern-column').length,
      dotRowCount: queryParts('pattern-dots').length,
    }).toEqual(expectedCounts);
  },
);

it('spaces its rules by the line height', () => {
  renderPattern({paperPattern: 'lined', lineHeight: 25.5});

  const offsets = queryParts('pattern-row').map(
    row => StyleSheet.flatten(row.props.style).top,
  );

  expect(offsets).toEqual([0, 25.5, 51]);
});

// Android backs an Svg with a bitmap of its full size.
it.each(['grid', 'dot', 'legal'])('draws %s without SVG', paperPattern => {
  renderPattern({paperPattern});

  expect(screen.UNSAFE_queryAllByType(Svg)).toEqual([]);
});
