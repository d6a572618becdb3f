import Toast from 'react-native-simple-toast';

const MAX_SHORT_MESSAGE_LENGTH = 20;

export const toast = {
  showToast(message) {
    const isShort = message.length <= MAX_SHORT_MESSAGE_LENGTH;
    Toast.show(message, isShort ? Toast.SHORT : Toast.LONG);
  },
};
