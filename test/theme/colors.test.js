import {colord, extend} from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

extend([a11yPlugin]);

const TEXT_TOKENS = ['text', 'secondary', 'accentText', 'danger'];
const TOKEN_PAIRS = [
  ...['board', 'surface', 'fill'].flatMap(background =>
    TEXT_TOKENS.map(foreground => [foreground, background]),
  ),
  ['text', 'raisedSurface'],
  ['text', 'accentTint'],
  ['onAccent', 'accent'],
  ['accentText', 'accentTint'],
  ['danger', 'dangerTint'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s scheme', (_, colors) => {
  it.each(TOKEN_PAIRS)('%s on %s is readable', (foreground, background) => {
    const contrast = colord(colors[foreground]).contrast(colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
