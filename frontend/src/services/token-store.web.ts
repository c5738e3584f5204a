// Browsers have no secure store.
const KEY = 'token';

export const tokenStore = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  save: async (token: string): Promise<void> =>
    localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
