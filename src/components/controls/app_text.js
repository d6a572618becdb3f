import {Text} from 'react-native';

import {useColors} from '../../theme/colors';
import {MAX_FONT_SCALE, TEXT_STYLES} from '../../theme/typography';

/** `variant` is a key of TEXT_STYLES; `color` is a colour token name. */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[TEXT_STYLES[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
