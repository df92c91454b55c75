import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Dialogs are children of the body, so what must show above them has to be one too. */
export function TopLayer({ children }: { children: ReactNode }): ReactElement {
  return createPortal(children, document.body);
}
