import type { toast as Toaster } from '@tamagui/toast';
import { AccessibilityInfo, Keyboard } from 'react-native';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  isError?: boolean;
  action?: ToastAction;
  durationMs?: number;
}

let connect: (toaster: typeof Toaster) => void;
// In a browser the library loads after the first screen, and a toast waits for it.
const connected = new Promise<typeof Toaster>((resolve) => (connect = resolve));

export function connectToasts(toaster: typeof Toaster): void {
  connect(toaster);
}

/** One toast at a time: a new one takes the place of the last. */
export function showToast(
  message: string,
  { isError, action, durationMs }: ToastOptions = {},
): void {
  // The keyboard would cover it.
  if (isError) Keyboard.dismiss();
  // A phone's screen reader ignores the role of `alert`.
  AccessibilityInfo.announceForAccessibility(message);
  void connected.then((toast) => {
    toast.dismiss();
    (isError ? toast.error : toast.success)(message, {
      duration: durationMs ?? (action || isError ? 8000 : 3000),
      action: action && { label: action.label, onClick: action.onPress },
    });
  });
}

export function dismissToasts(): void {
  void connected.then((toast) => toast.dismiss());
}
