import {addDeviceListener, urlParameters} from '../preview_device';
import {previewToast} from './preview_toast';

export const previewLinks = {
  getInitialUrl: async () => urlParameters.get('link'),
  addUrlListener: listener => addDeviceListener('openUrl', listener),
  async openSettings() {
    previewToast.showToast('A phone opens its system settings here.');
  },
};
