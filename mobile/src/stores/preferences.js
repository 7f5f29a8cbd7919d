import { createDeviceStore } from './persistedStore';

export const usePreferences = createDeviceStore('preferences', (set) => ({
  appearance: 'dark',
  chooseAppearance: (appearance) => set({ appearance }),
}));
