export function CardSizeSheet() {
  return null;
}
