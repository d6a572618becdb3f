import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {AppText} from './app_text';

const MAX_MESSAGE_WIDTH = 320;

export function IllustratedHeading({
  illustration,
  title,
  titleVariant = 'heading',
  message,
}) {
  return (
    <View style={styles.container}>
      {illustration && (
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
      )}
      <AppText role="heading" variant={titleVariant} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'stretch', alignItems: 'center', gap: SPACING.sm},
  illustration: {marginTop: SPACING.sm, marginBottom: SPACING.lg},
  title: {textAlign: 'center'},
  message: {width: '100%', maxWidth: MAX_MESSAGE_WIDTH, textAlign: 'center'},
});
