import type { ReactElement } from 'react';
import { useParts } from '../deferred/use-parts';

export function ToastHost(): ReactElement | undefined {
  const parts = useParts();
  return parts && <parts.Toasts />;
}
