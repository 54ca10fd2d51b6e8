import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children just after the frame around them, so that a tap is answered before a screen is built. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
