import {ATTACHMENTS, PAPER_PATTERNS} from '@paperpin/protocol/note_fields';
import {MAX_TEXT_SIZE, MIN_TEXT_SIZE} from '@paperpin/protocol/note_limits';

import {PAPER_THEMES} from '../../../src/components/paper/paper_themes';
import {NOTE_FONTS} from '../../../src/theme/fonts';
import {NOTE_COLORS} from '../../../src/theme/note_colors';
import {createRange} from '../../../src/utils/sequences';
import {buildNote} from '../../../test/fakes/note_builders';
import {getSampleFields} from '../../sample_note_fields';

const SQUARE = {width: 176, height: 176};
const VISIBLE_ATTACHMENTS = ATTACHMENTS.filter(name => name !== 'none');
const TEXT_SIZES = createRange(MIN_TEXT_SIZE, MAX_TEXT_SIZE + 1, 1);
const FONT_SAMPLE_TEXTS = [
  'Pick up the bike on Friday',
  '금요일에 자전거 찾기',
  '金曜日に自転車を受け取る',
  '周五去取自行车',
];

function buildSample(themeId, overrides) {
  return buildNote(getSampleFields(themeId, overrides));
}

function buildThemeSamples(getOverrides) {
  return PAPER_THEMES.map((theme, index) =>
    buildSample(theme.id, getOverrides?.(index)),
  );
}

function buildFontSamples(getOverrides, values) {
  return NOTE_FONTS.flatMap(font =>
    values.map(value =>
      buildSample('notebook', {fontId: font.id, ...getOverrides(value)}),
    ),
  );
}

export const GALLERY_SECTIONS = {
  square: {cardProps: SQUARE, notes: buildThemeSamples()},
  wide: {cardProps: {width: 352, height: 176}, notes: buildThemeSamples()},
  tall: {cardProps: {width: 358, height: 640}, notes: buildThemeSamples()},
  small: {
    cardProps: {width: 64, height: 64, textScale: 64 / SQUARE.width},
    notes: buildThemeSamples(),
  },
  widgets: {
    cardProps: {width: 170, height: 170, textScale: 0.9, isFullBleed: true},
    notes: buildThemeSamples(),
  },
  colors: {
    cardProps: SQUARE,
    notes: buildThemeSamples(index => ({
      colorHex: NOTE_COLORS.at(-1 - index).colorHex,
    })),
  },
  styles: {
    cardProps: SQUARE,
    notes: buildThemeSamples(index => ({
      paperPattern: PAPER_PATTERNS.at(-1 - (index % PAPER_PATTERNS.length)),
      attachment: VISIBLE_ATTACHMENTS[index % VISIBLE_ATTACHMENTS.length],
    })),
  },
  fonts: {
    cardProps: SQUARE,
    notes: buildFontSamples(
      text => ({title: text, blockTexts: [text, `[x] ${text}`]}),
      FONT_SAMPLE_TEXTS,
    ),
  },
  sizes: {
    cardProps: SQUARE,
    notes: buildFontSamples(
      textSize => ({textSize, title: 'Shop', blockTexts: ['[ ] Tea', 'Rice']}),
      TEXT_SIZES,
    ),
  },
};
