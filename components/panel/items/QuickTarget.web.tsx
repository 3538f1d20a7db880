import type { ReactNode } from 'react';
import type { QuickTargetProps } from './QuickTarget';

/** Adds a tooltip, and drops the second half of a double click, which would hit the row that moves up. */
export const QuickTarget = ({ tip, children }: QuickTargetProps): ReactNode => (
  <div title={tip} className="grid" onClickCapture={(event) => event.detail > 1 && event.stopPropagation()}>
    {children}
  </div>
);
