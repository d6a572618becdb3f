import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {LIGHT_COLORS} from '../../theme/colors';
import {RADIUS} from '../../theme/metrics';
import {CARD_MARGIN, CARD_WIDTH, getImageSize} from '../../utils/share_image';
import {NoteCard} from '../note/note_card';

const WINDOW_HEIGHT_RATIO = 0.3;

/** Shows, scaled down, the very view that `image` of useShareImage captures. */
export function ShareImagePreview({note, image}) {
  const {t} = useTranslation();
  const previewHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const previewScale = previewHeight / getImageSize(image.cardHeight).height;

  return (
    <View
      accessible
      role="img"
      aria-label={t('share.preview')}
      style={[styles.preview, {height: previewHeight}]}>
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
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: LIGHT_COLORS.board,
  },
  // Opaque, because messaging apps turn transparent pixels black.
  image: {padding: CARD_MARGIN, backgroundColor: LIGHT_COLORS.board},
});
