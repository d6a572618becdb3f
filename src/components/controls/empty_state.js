import {StyleSheet, View} from 'react-native';

import {SIZES, SPACING} from '../../theme/metrics';
import {IllustratedHeading} from './illustrated_heading';
import {ScrollScreen} from './scroll_screen';

/** A full-screen message. `children` are its buttons. */
export function EmptyState({illustration, title, message, children}) {
  return (
    <ScrollScreen>
      <View style={styles.container}>
        <IllustratedHeading
          illustration={illustration}
          title={title}
          message={message}
        />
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
    gap: SPACING.xl,
    // Offsets the header, so that the content is centred on the screen.
    paddingBottom: SIZES.row,
  },
});
