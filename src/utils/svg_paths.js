export function createRectPath(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}
