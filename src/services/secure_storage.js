import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

// Without accessControl 'none', every read prompts for biometrics.
const OPTIONS = {service: 'app.paperpin', accessControl: 'none'};

export const secureStorage = {
  async getItem(key) {
    const item = await getItem(key, OPTIONS);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeItem(key) {
    await deleteItem(key, OPTIONS);
  },
};
