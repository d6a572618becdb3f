import {createRandom} from './seeded_random';
import {createSequence, divideLength} from './sequences';

const ROUGH_STEP_LENGTH = 2.5;
const ROUGH_DRIFT_DECAY = 0.72;

/** Rounds to two decimals, which keeps long paths quick to format and parse. */
export function formatPoint(x, y) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function createRectPath(x, y, width, height) {
  return `M${formatPoint(x, y)}h${width}v${height}h${-width}Z`;
}

export function createRoundedRectPath(x, y, width, height, radius) {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${formatPoint(x + radius, y)}`,
    `h${innerWidth}${arc} ${radius} ${radius}`,
    `v${innerHeight}${arc} ${-radius} ${radius}`,
    `h${-innerWidth}${arc} ${-radius} ${-radius}`,
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** Returns the rectangle `inset` inside the edges of `size`. */
export function createInsetRectPath(size, inset, radius = 0) {
  const width = size.width - 2 * inset;
  const height = size.height - 2 * inset;
  return radius === 0
    ? createRectPath(inset, inset, width, height)
    : createRoundedRectPath(inset, inset, width, height, radius);
}

export function createCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoint(x - radius, y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Each of `points` is `[x, y]`. */
export function createPolylinePath(points) {
  return `M${points.map(point => formatPoint(...point)).join('L')}`;
}

export function createPolygonPath(points) {
  return `${createPolylinePath(points)}Z`;
}

/**
 * Returns a polygon whose edges are displaced by a random walk. Each of
 * `vertices` is `[x, y, amplitude]`, with the amplitude of the edge it starts.
 */
export function createRoughPath(
  vertices,
  seed,
  stepLength = ROUGH_STEP_LENGTH,
) {
  const getRandom = createRandom(seed);
  let drift = 0;
  const points = vertices.flatMap(([x, y, amplitude], vertexIndex) => {
    if (amplitude === 0) {
      return [[x, y]];
    }
    const [endX, endY] = vertices[(vertexIndex + 1) % vertices.length];
    const length = Math.hypot(endX - x, endY - y);
    const directionX = (endX - x) / length;
    const directionY = (endY - y) / length;
    const {count, pitch} = divideLength(length, stepLength);
    return createSequence(count, stepIndex => {
      drift = ROUGH_DRIFT_DECAY * drift + getRandom(-0.5, 0.5);
      const distance = stepIndex * pitch;
      const displacement = drift * amplitude;
      return [
        x + directionX * distance - directionY * displacement,
        y + directionY * distance + directionX * displacement,
      ];
    });
  });
  return createPolygonPath(points);
}

/** Continues a path along a triangle; `width` and `height` are signed. */
export function createToothPath(width, height) {
  return `l${width / 2} ${height}l${width / 2} ${-height}`;
}

/** Draws `relativePath`, which has only relative commands, from each point. */
export function repeatPath(relativePath, points) {
  return points
    .map(({x, y}) => `M${formatPoint(x, y)}${relativePath}`)
    .join('');
}
