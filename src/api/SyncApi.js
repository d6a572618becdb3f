export function createSyncApi() {
  return {};
}
