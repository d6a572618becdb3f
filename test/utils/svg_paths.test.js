import {createRoughPath} from '../../src/utils/svg_paths';

function createTrianglePath(amplitude, seed) {
  const vertices = [
    [0, 0, amplitude],
    [20, 0, amplitude],
    [20, 20, amplitude],
  ];
  return createRoughPath(vertices, seed);
}

it('draws the same rough edge for the same seed', () => {
  expect(createTrianglePath(2, 7)).toBe(createTrianglePath(2, 7));
});

it('draws another rough edge for another seed', () => {
  expect(createTrianglePath(2, 7)).not.toBe(createTrianglePath(2, 8));
});

it('keeps an edge of amplitude 0 straight', () => {
  expect(createTrianglePath(0, 7)).toBe('M0 0L20 0L20 20Z');
});
