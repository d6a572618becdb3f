import {
  getPaperTheme,
  PAPER_THEMES,
} from '../../src/components/paper/paper_themes';
import {NOTE_COLORS} from '../../src/theme/note_colors';
import {
  getCheckedTextColor,
  getContrastRatio,
  getTextColor,
  mixColors,
} from '../../src/utils/paper_colors';

function countReadablePairs(getColor) {
  return PAPER_THEMES.flatMap(theme =>
    NOTE_COLORS.filter(
      ({colorHex}) =>
        getContrastRatio(getColor(theme, colorHex), colorHex) >= 4.5,
    ),
  ).length;
}

it('gives text a contrast of 4.5 on every theme in every colour', () => {
  expect(countReadablePairs(getTextColor)).toBe(256);
});

it('gives checked text a contrast of 4.5 on every theme in every colour', () => {
  const getColor = (theme, paperColor) =>
    getCheckedTextColor(getTextColor(theme, paperColor), paperColor);

  expect(countReadablePairs(getColor)).toBe(256);
});

it.each([
  ['classic', '#FEFCF6', '#3A2F12'],
  ['classic', '#30343C', '#FFFBF2'],
  ['blueprint', '#FFE678', '#22201E'],
  ['spring_couplet', '#b01e1e', '#FFF0C4'],
])('writes on %s paper of %s in %s', (themeId, paperColor, expectedColor) => {
  expect(getTextColor(getPaperTheme(themeId), paperColor)).toBe(expectedColor);
});

it('fades checked text towards the paper', () => {
  expect(getCheckedTextColor('#000000', '#FFFFFF')).toBe('#4d4d4d');
});

it('mixes colours in sRGB', () => {
  expect(mixColors('#FFE678', '#8A5200', 0.5)).toBe('#c59c3c');
});
