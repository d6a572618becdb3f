import {createElement} from '../dom_elements';

export const previewDialog = {
  requestConfirmation(request) {
    const className = request.isDestructive ? 'destructive' : '';
    const element = createElement(
      'dialog',
      {className: 'system-dialog', role: 'alertdialog'},
      createElement('h2', {}, request.title),
      createElement('p', {}, request.message),
      createElement(
        'form',
        {method: 'dialog'},
        createElement('button', {value: 'cancel'}, request.cancelLabel),
        createElement(
          'button',
          {value: 'confirm', className},
          request.confirmLabel,
        ),
      ),
    );
    document.body.append(element);
    element.showModal();

    return new Promise(resolve => {
      element.addEventListener('close', () => {
        element.remove();
        resolve(element.returnValue === 'confirm');
      });
    });
  },
};
