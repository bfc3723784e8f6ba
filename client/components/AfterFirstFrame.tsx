import { type ReactNode, useDeferredValue } from 'react';

/** Renders children after the rest of the screen, so that they do not delay it. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
