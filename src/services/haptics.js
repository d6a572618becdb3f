import {trigger} from 'react-native-haptic-feedback';

export const haptics = {
  triggerImpact: () => trigger('impactMedium'),
  triggerSelection: () => trigger('selection'),
  triggerSuccess: () => trigger('notificationSuccess'),
};
