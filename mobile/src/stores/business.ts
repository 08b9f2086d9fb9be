import type { Business } from '@money-transfer/core/business/api';
import { DEFAULT_BUSINESS } from '@money-transfer/core/business/terms';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The operator's name, contacts, fees and limits, as the server last told them. */
export const useBusiness = create<Business>()(
  // The prefix keeps it through a sign-out, which is when the contacts are needed most.
  persist(() => DEFAULT_BUSINESS, {
    name: 'device.business',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
