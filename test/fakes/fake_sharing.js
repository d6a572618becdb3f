/** Records shared items. Set `result` or `error` to choose the outcome. */
export function createFakeSharing() {
  async function recordShare(item) {
    if (sharing.error) {
      throw sharing.error;
    }
    sharing.sharedItems.push(item);
    return sharing.result;
  }

  const sharing = {
    sharedItems: [],
    result: 'shared',
    error: null,
    shareText: text => recordShare({text}),
    shareImage: recordShare,
    shareTextFile: recordShare,
    async removeSharedFiles() {},
  };
  return sharing;
}
