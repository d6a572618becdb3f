export function createFakeToast() {
  const messages = [];
  return {messages, showToast: message => messages.push(message)};
}
