import { toast } from '@tamagui/toast';
import { Keyboard } from 'react-native';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  isError?: boolean;
  action?: ToastAction;
  durationMs?: number;
}

/** One toast at a time: a new one takes the place of the last. */
export function showToast(
  message: string,
  { isError, action, durationMs }: ToastOptions = {},
): void {
  // The keyboard would cover it.
  if (isError) Keyboard.dismiss();
  toast.dismiss();
  (isError ? toast.error : toast.success)(message, {
    duration: durationMs ?? (action || isError ? 8000 : 3000),
    action: action && { label: action.label, onClick: action.onPress },
  });
}

export function dismissToasts(): void {
  toast.dismiss();
}
