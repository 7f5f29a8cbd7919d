import Toast from 'react-native-toast-message';

/** `tone` is info, success, warning or danger. */
export function showToast(title, { message, tone = 'success', onPress } = {}) {
  Toast.show({ type: 'notice', text1: title, text2: message, props: { tone, onPress } });
}

export const hideToast = () => Toast.hide();

export const showError = (error) => showToast(error.message, { tone: 'danger' });
