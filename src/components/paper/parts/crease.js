import {BLACK, WHITE} from '../../../utils/paper_colors';
import {createRectPath} from '../../../utils/svg_paths';
import {GradientFill, VERTICAL} from './gradient_fill';

const BAND_HEIGHT = 28;

/** Shades a fold that starts at (`x`, `y`) and crosses all of `paper`. */
export function Crease({paper, x = 0, y = 0, rotationDegrees = 0, opacity}) {
  const length = Math.hypot(paper.width, paper.height);

  return (
    <GradientFill
      path={createRectPath(0, -BAND_HEIGHT / 2, length, BAND_HEIGHT)}
      transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}
      geometry={VERTICAL}
      stops={[
        [0, BLACK, 0],
        [0.49, BLACK, 0.06 * opacity],
        [0.51, WHITE, 0.2 * opacity * paper.highlightOpacity],
        [1, WHITE, 0],
      ]}
    />
  );
}
