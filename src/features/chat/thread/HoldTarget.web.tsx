import type { ReactElement, SyntheticEvent } from 'react';

import { Tappable } from '@/components/Tappable';

import type { HoldTargetProps } from './HoldTarget.types';

/** A browser has no one way to hold, so a click, a right click and Enter work too. Selecting text doesn't. */
export function HoldTarget({ label, onHold, children }: HoldTargetProps): ReactElement {
  const unlessSelecting = (): void => void (getSelection()?.toString() || onHold());
  const webOnly = {
    'aria-haspopup': 'dialog',
    onContextMenu(event: SyntheticEvent): void {
      if (getSelection()?.toString()) return;
      event.preventDefault();
      onHold();
    },
  };
  return (
    <Tappable aria-label={label} onPress={unlessSelecting} onLongPress={unlessSelecting} {...webOnly}>
      {children}
    </Tappable>
  );
}
