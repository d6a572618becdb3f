export const WIDGET_SIZE_NAME_KEYS = {
  small: 'widgets.small',
  medium: 'widgets.medium',
  large: 'widgets.large',
};
