import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface AppearanceState {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist((set) => ({ preference: 'system', setPreference: (preference) => set({ preference }) }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
