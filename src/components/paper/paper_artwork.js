import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {isDarkColor} from '../../utils/paper_colors';
import {getAttachmentOrnaments} from './paper_attachments';
import {PaperFrame} from './paper_frame';
import {getPaperLayout} from './paper_layout';
import {getPaperTheme} from './paper_themes';
import {Ornament} from './parts/ornament';

// White highlights at full opacity would be too bright on dark paper.
const DARK_PAPER_HIGHLIGHT_OPACITY = 0.22;

export const PaperArtwork = memo(function PaperArtwork({
  themeId,
  paperColor,
  attachment,
  width,
  height,
  isFullBleed,
}) {
  const theme = getPaperTheme(themeId);
  const layout = getPaperLayout({themeId, width, height, isFullBleed});
  const {scale, size, margin, hasOutline} = layout;
  const paper = {
    ...size,
    paperColor,
    hasOutline,
    highlightOpacity: isDarkColor(paperColor)
      ? DARK_PAPER_HIGHLIGHT_OPACITY
      : 1,
  };
  const ornaments = [
    ...theme.getOrnaments(paper),
    ...getAttachmentOrnaments(attachment, layout),
  ];

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.artwork, {margin}]}>
      <PaperFrame key={theme.id} theme={theme} paper={paper} scale={scale} />
      {ornaments.map((ornament, index) => (
        <Ornament
          key={`${index}:${ornament.image.source}`}
          {...ornament}
          scale={scale}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  artwork: {pointerEvents: 'none'},
});
