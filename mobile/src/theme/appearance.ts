import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface AppearanceState {
  preference: ThemePreference;
  balanceHidden: boolean;
  setPreference: (preference: ThemePreference) => void;
  toggleBalance: () => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      preference: 'system',
      balanceHidden: false,
      setPreference: (preference) => set({ preference }),
      toggleBalance: () => set(({ balanceHidden }) => ({ balanceHidden: !balanceHidden })),
    }),
    // The prefix keeps it through a sign-out.
    { name: 'device.appearance', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
