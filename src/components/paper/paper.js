import {StyleSheet, View} from 'react-native';

import {PaperArtwork} from './paper_artwork';
import {getPaperTheme} from './paper_themes';

/**
 * Draws a theme behind `children`, which get the whole `width` × `height` box
 * and apply `getPaperInsets` themselves. Unless `isFullBleed`, the shadow and
 * the attachment extend up to 17 points beyond the box.
 */
export function Paper({
  themeId,
  colorHex,
  attachment = 'none',
  width,
  height,
  isFullBleed = false,
  children,
}) {
  const {backgroundColor, defaultColor} = getPaperTheme(themeId);

  return (
    <View
      style={[
        {width, height},
        isFullBleed && [styles.fullBleed, {backgroundColor}],
      ]}>
      <PaperArtwork
        themeId={themeId}
        paperColor={colorHex ?? defaultColor}
        attachment={attachment}
        width={width}
        height={height}
        isFullBleed={isFullBleed}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: {overflow: 'hidden'},
});
