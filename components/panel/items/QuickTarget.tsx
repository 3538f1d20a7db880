import type { ReactNode } from 'react';

export interface QuickTargetProps {
  tip?: string;
  children: ReactNode;
}

/** Wraps a button that acts at once. Only a mouse needs anything from it. */
export const QuickTarget = ({ children }: QuickTargetProps): ReactNode => children;
