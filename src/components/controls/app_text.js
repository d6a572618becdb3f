import {Text} from 'react-native';

import {useColors} from '../../theme/colors';
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
} from '../../theme/typography';

/**
 * `variant` is a key of TEXT_STYLES; `color` is a colour token name. `isCompact`
 * limits the system's text scaling, for a bar or a tile.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...props
}) {
  const colors = useColors();
  const maxFontScale = Math.min(
    isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE,
    MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize,
  );

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      lineBreakStrategyIOS="hangul-word"
      style={[TEXT_STYLES[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}
