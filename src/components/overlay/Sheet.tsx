import type { ReactElement } from 'react';

import { Overlays } from './Overlays';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/** Rises from the bottom. Its content is mounted only while it is visible. */
export function Sheet({ visible, ...frame }: SheetFrameProps & { visible: boolean }): ReactElement | null {
  return visible ? <SheetFrame {...frame} above={<Overlays />} /> : null;
}
