export function PaperSample() {
  return null;
}
