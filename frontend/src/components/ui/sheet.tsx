import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import type { SheetProps } from '../deferred/open-sheet';
import { useParts } from '../deferred/use-parts';

/** A bottom sheet as tall as its content. Text fields in it need `inSheet`. */
export function Sheet({
  isOpen,
  ...sheet
}: SheetProps & { isOpen: boolean }): ReactElement | null {
  const parts = useParts();
  return isOpen && parts ? (
    <Portal>
      <parts.OpenSheet {...sheet} />
    </Portal>
  ) : null;
}
