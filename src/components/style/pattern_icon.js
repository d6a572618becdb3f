import Svg, {Path, Rect} from 'react-native-svg';

const RULE_COLOR = '#7FA8D6';
const RULES_PATH = 'M1 8.5H29M1 15.5H29M1 22.5H29';

// The real patterns are too faint to tell apart at this size.
const PATTERN_LAYERS = {
  plain: [],
  lined: [{d: RULES_PATH, stroke: RULE_COLOR}],
  grid: [{d: `${RULES_PATH}M8 1V29M15 1V29M22 1V29`, stroke: RULE_COLOR}],
  dot: [
    {
      d: 'M8 8H23M8 15H23M8 22H23',
      stroke: '#5F6875',
      strokeWidth: 2,
      strokeLinecap: 'round',
      strokeDasharray: [0.1, 6.9],
    },
  ],
  legal: [
    {d: RULES_PATH, stroke: RULE_COLOR},
    {d: 'M7.5 1V29M9.5 1V29', stroke: '#E8808A'},
  ],
};

export function PatternIcon({paperPattern}) {
  return (
    <Svg width={30} height={30}>
      <Rect
        x={1}
        y={1}
        width={28}
        height={28}
        rx={3}
        fill="#FFFFFF"
        stroke="#DADEE3"
      />
      {PATTERN_LAYERS[paperPattern].map(layer => (
        <Path key={layer.d} {...layer} />
      ))}
    </Svg>
  );
}
