import {StyleSheet, View} from 'react-native';

import {Icon} from '../controls/icon';
import {PaperSample} from '../note/paper_sample';

const PAPER_SIZE = 124;
const ICON_SIZE = 44;

/** A sticky note that bears `icon`, as on the widget placeholders. */
export function PaperIllustration({icon}) {
  return (
    <View aria-hidden style={styles.paper}>
      <PaperSample themeId="classic" size={PAPER_SIZE} />
      <View style={styles.icon}>
        <Icon icon={icon} color="onAccent" size={ICON_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{rotate: '-4deg'}],
  },
  icon: {position: 'absolute'},
});
