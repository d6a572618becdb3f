import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Resizes in one step, because every new height redraws the paper's SVG. */
export function KeyboardSpacer() {
  const keyboardHeight = useKeyboardState(state => state.height);
  const insets = useSafeAreaInsets();

  return (
    <View
      testID="keyboard-spacer"
      style={{height: Math.max(0, keyboardHeight - insets.bottom)}}
    />
  );
}
