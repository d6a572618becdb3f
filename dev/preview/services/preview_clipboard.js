export const previewClipboard = {
  copyText: text => navigator.clipboard.writeText(text),
};
