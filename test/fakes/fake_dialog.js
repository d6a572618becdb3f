/** Answers every request with `isConfirmed`. */
export function createFakeDialog() {
  const dialog = {
    requests: [],
    isConfirmed: true,
    async requestConfirmation(request) {
      dialog.requests.push(request);
      return dialog.isConfirmed;
    },
  };
  return dialog;
}
