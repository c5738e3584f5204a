import type { ReactNode } from 'react';
import type { SwipeProps } from '../deferred/swipe-area';
import { useParts } from '../deferred/use-parts';

export function SwipeToDecide(props: SwipeProps): ReactNode {
  const parts = useParts();
  return parts ? <parts.SwipeArea {...props} /> : props.children;
}
