import { create } from 'zustand';

/** How far up the window the footer of the screen in front reaches. */
export const useFooter = create(() => ({ reach: 0 }));
