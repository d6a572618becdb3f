import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme/metrics';
import {AppText} from './app_text';
import {ScrollScreen} from './scroll_screen';

const MAX_MESSAGE_WIDTH = 280;

/** A full-screen message. `children` are its buttons. */
export function EmptyState({illustration, title, message, children}) {
  return (
    <ScrollScreen>
      <View style={styles.container}>
        <View aria-hidden style={styles.illustration}>
          {illustration}
        </View>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="secondary" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // Offsets the header, so that the content is centred on the screen.
    paddingBottom: SIZES.row,
  },
  illustration: {marginBottom: SPACING.xl},
  title: {textAlign: 'center'},
  message: {
    maxWidth: MAX_MESSAGE_WIDTH,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xl,
    textAlign: 'center',
  },
});
