export const previewFilePicker = {};
