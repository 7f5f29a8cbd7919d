import * as SecureStore from 'expo-secure-store';

// A token refresh may finish just after the phone is locked, and the old token is spent by then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
