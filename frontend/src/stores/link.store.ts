import { create } from 'zustand';

/** Lost from a failed try at the server's socket until the next success, whatever the phone says of its network. */
export const useLink = create(() => ({ isLost: false }));
