import {createElement} from '../dom_elements';

const TOAST_DURATION_MS = 3500;

export const previewToast = {
  showToast(message) {
    document.querySelector('.system-toast')?.remove();
    const element = createElement(
      'div',
      {className: 'system-toast', role: 'status'},
      message,
    );
    document.body.append(element);
    setTimeout(() => element.remove(), TOAST_DURATION_MS);
  },
};
