import appIcon from '../../../assets/icon/app_icon.png';
import {createElement} from '../dom_elements';
import './preview_services.css';

function createBanner({noteId, title, body}, {onOpen, onDismiss}) {
  const openButton = createElement(
    'button',
    {className: 'content', onclick: () => onOpen(noteId)},
    createElement('img', {src: appIcon, alt: ''}),
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  const dismissButton = createElement(
    'button',
    {
      className: 'dismiss',
      ariaLabel: 'Dismiss notification',
      onclick: () => onDismiss(noteId),
    },
    '×',
  );
  return createElement('article', {}, openButton, dismissButton);
}

/** Replaces the banners on screen with one for each of `notifications`. */
export function showNotificationBanners(notifications, handlers) {
  document.querySelector('.system-notifications')?.remove();
  if (notifications.length === 0) {
    return;
  }
  document.body.append(
    createElement(
      'section',
      {className: 'system-notifications', ariaLabel: 'Notifications'},
      ...notifications.map(notification =>
        createBanner(notification, handlers),
      ),
    ),
  );
}
