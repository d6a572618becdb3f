import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Banner} from '../controls/banner';

/** A Banner inside a CellGroup, below the Cell that it is about. */
export function CellBanner(props) {
  return <Banner style={styles.banner} {...props} />;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    // Aligns the icon with the icons of the cells.
    paddingHorizontal: SPACING.sm,
  },
});
