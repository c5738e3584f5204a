import type { Language, Theme } from '@carpool/common';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

export type Role = 'passenger' | 'driver';

interface Settings {
  language: Language;
  /** Picked before signing in, so it wins over the account's. */
  isLanguagePicked: boolean;
  theme: Theme;
  role: Role;
  wantsNotifications: boolean;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      language: getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en',
      isLanguagePicked: false,
      theme: 'system',
      role: 'passenger',
      wantsNotifications: true,
    }),
    keptOnPhone('settings'),
  ),
);

export function useLanguage(): Language {
  return useSettings((settings) => settings.language);
}

export function useIsRtl(): boolean {
  return useLanguage() === 'ar';
}
