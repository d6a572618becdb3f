import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {LIGHT_COLORS, useColors} from '../../theme/colors';
import {RADIUS, SHADOWS, SPACING} from '../../theme/metrics';
import {CARD_MARGIN, CARD_WIDTH, getImageSize} from '../../utils/share_image';
import {NoteCard} from '../note/note_card';

const WINDOW_HEIGHT_RATIO = 0.26;

/** Shows, scaled down, the view that `image` of useShareImage captures. */
export function ShareImagePreview({note, image}) {
  const colors = useColors();
  const {t} = useTranslation();
  const previewHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const imageSize = getImageSize(image.cardHeight);
  const previewScale = previewHeight / imageSize.height;
  const frameSize = {
    width: imageSize.width * previewScale,
    height: previewHeight,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('share.preview')}
      style={[styles.preview, {backgroundColor: colors.fill}]}>
      <View style={[styles.frame, frameSize]}>
        <View style={{transform: [{scale: previewScale}]}}>
          <View
            ref={image.viewRef}
            testID="share-image"
            collapsable={false}
            style={styles.image}>
            <NoteCard
              note={note}
              width={CARD_WIDTH}
              height={image.cardHeight}
              textScale={image.textScale}
              onReady={image.handleCardReady}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control / 2,
    boxShadow: SHADOWS.low,
  },
  // Opaque, because messaging apps turn transparent pixels black.
  image: {padding: CARD_MARGIN, backgroundColor: LIGHT_COLORS.board},
});
