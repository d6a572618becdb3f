export function FakeAdBanner() {
  return null;
}
