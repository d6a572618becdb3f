import {GradientFill} from './gradient_fill';

const VIGNETTE_GEOMETRY = {cx: 0.5, cy: 0.48, r: 0.74};

/** Tints `path` with `color`, up to `opacity` at the corners of its bounds. */
export function Vignette({path, color, opacity}) {
  return (
    <GradientFill
      path={path}
      geometry={VIGNETTE_GEOMETRY}
      stops={[
        [0.5, color, 0],
        [1, color, opacity],
      ]}
    />
  );
}
