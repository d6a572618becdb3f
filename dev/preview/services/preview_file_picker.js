import {createElement} from '../dom_elements';

function pickFile() {
  return new Promise(resolve => {
    const input = createElement('input', {type: 'file'});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const previewFilePicker = {
  async pickTextFile(maxBytes) {
    const file = await pickFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size > maxBytes) {
      return {status: 'tooLarge'};
    }
    return {status: 'picked', contents: await file.text()};
  },
};
