import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions} from 'react-native';

import {OPACITY, SIZES} from '../../theme/metrics';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

// Below this width the label leaves no room for five header buttons.
const MIN_LABEL_WINDOW_WIDTH = 360;

/** `label` names the previous screen. */
export function BackButton({label}) {
  const navigation = useNavigation();
  const {width} = useWindowDimensions();
  const {t} = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={t('common.back')}
      onPress={() => navigation.goBack()}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Icon icon={ChevronLeft} size={26} />
      {Boolean(label) && width >= MIN_LABEL_WINDOW_WIDTH && (
        <AppText allowFontScaling={false}>{label}</AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.target,
    height: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
  },
  pressed: {opacity: OPACITY.pressed},
});
