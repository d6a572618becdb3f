import {StyleSheet} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {Button} from '../controls/button';

/** A text button that is narrow enough to share a row with another. */
export function FooterButton(props) {
  return <Button variant="plain" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {maxWidth: '100%', paddingHorizontal: SPACING.xs},
});
