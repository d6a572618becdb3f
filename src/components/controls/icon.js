import {useColors} from '../../theme/colors';
import {SIZES} from '../../theme/metrics';

const DEFAULT_STROKE_WIDTH = 1.6;

/** `icon` is a Lucide component; `color` is a colour token name. */
export function Icon({
  icon: LucideIcon,
  color = 'text',
  size = SIZES.icon,
  strokeWidth = DEFAULT_STROKE_WIDTH,
  isFilled = false,
}) {
  const colors = useColors();

  return (
    <LucideIcon
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      strokeWidth={strokeWidth}
    />
  );
}
