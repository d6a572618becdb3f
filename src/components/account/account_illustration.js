import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/metrics';
import {PaperSample} from '../note/paper_sample';

const CENTER_SIZE = 124;
const SIDE_SIZE = 98;
const OVERLAP = 30;

const VARIANTS = {
  signIn: {
    left: 'airmail',
    center: 'classic',
    right: 'blossom',
    attachment: 'pin',
  },
  signUp: {left: 'saekdong', center: 'blossom', right: 'classic'},
  resetRequest: {left: 'notebook', center: 'kraft', right: 'blueprint'},
  resetConfirmation: {left: 'classic', center: 'airmail', right: 'blossom'},
  deletion: {
    left: 'receipt',
    center: 'hanji',
    right: 'kraft',
    attachment: 'tape',
  },
};

export function AccountIllustration({variant, text}) {
  const {left, center, right, attachment} = VARIANTS[variant];

  return (
    <View style={styles.container}>
      <View style={styles.left}>
        <PaperSample themeId={left} size={SIDE_SIZE} />
      </View>
      <View style={styles.center}>
        <PaperSample
          themeId={center}
          size={CENTER_SIZE}
          text={text}
          attachment={attachment}
        />
      </View>
      <View style={styles.right}>
        <PaperSample themeId={right} size={SIDE_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: SPACING.sm,
  },
  left: {marginRight: -OVERLAP, transform: [{rotate: '-11deg'}]},
  center: {zIndex: 1, transform: [{rotate: '-2deg'}]},
  right: {marginLeft: -OVERLAP, transform: [{rotate: '10deg'}]},
});
