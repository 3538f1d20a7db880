import type { ReactElement } from 'react';
import { Overlays } from './Overlays';
import { Sheet, type SheetProps } from './Sheet';

/** A modal dialog, a bottom sheet on phones. It is open while rendered, and traps the focus. */
export function Dialog(props: SheetProps): ReactElement {
  return <Sheet {...props} overlay={<Overlays />} />;
}
