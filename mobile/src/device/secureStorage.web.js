// Browsers have no keychain.
export const readSecret = async (key) => localStorage.getItem(key);
export const writeSecret = async (key, value) => localStorage.setItem(key, value);
export const deleteSecret = async (key) => localStorage.removeItem(key);
