import {PixelRatio} from 'react-native';

import {createCardExcerpt} from '../../utils/card_text';
import {getNoteScript, getTextMetrics} from '../../utils/note_fonts';
import {
  getCheckedTextColor,
  getTextColor,
  mixColors,
} from '../../utils/paper_colors';
import {getPaperInsets, getPaperLayout} from '../paper/paper_layout';
import {getPaperTheme} from '../paper/paper_themes';

const CHECKBOX_MIX_RATIO = 0.1;

function getCardColors(theme, paperColor) {
  const textColor = getTextColor(theme, paperColor);
  return {
    paperColor,
    textColor,
    checkedTextColor: getCheckedTextColor(textColor, paperColor),
    checkboxColor: mixColors(textColor, paperColor, CHECKBOX_MIX_RATIO),
  };
}

/** Returns what a card draws of `note`, and where, before any measurement. */
export function getCardContent(
  note,
  {width, height, textScale, isFullBleed, language},
) {
  const theme = getPaperTheme(note.themeId);
  const paperOptions = {themeId: note.themeId, width, height, isFullBleed};
  const {top, right, bottom, left} = getPaperInsets(paperOptions);
  const textArea = {
    left,
    top,
    width: width - left - right,
    height: height - top - bottom,
  };
  const metrics = getTextMetrics({
    fontId: note.fontId,
    script: getNoteScript(note.title + note.plainText, language),
    textSize: note.textSize * textScale,
    pixelRatio: PixelRatio.get(),
  });
  const excerpt = createCardExcerpt(note, textArea, metrics);
  return {
    excerpt,
    metrics,
    textArea,
    textAlign: theme.textAlign,
    colors: getCardColors(theme, note.colorHex),
    paperScale: getPaperLayout(paperOptions).scale,
    verticalInset: top + bottom,
    // Changes whenever lines may wrap differently or other images must load.
    layoutKey: JSON.stringify([
      note.themeId,
      note.attachment,
      note.paperPattern,
      textArea,
      metrics,
      excerpt.blocks.map(block => [block.type, block.runs]),
    ]),
  };
}
