import type { AddressTranslations } from '@carpool/common';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptOnPhone } from './storage';

/** What the server has sent along with addresses, oldest first. Kept so that cached lists read right offline. */
export const useAddresses = create<{ translations: AddressTranslations }>()(
  persist(() => ({ translations: {} }), keptOnPhone('addresses')),
);
