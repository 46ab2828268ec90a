import type { ReactNode } from 'react';

export interface HoldTargetProps {
  label: string;
  hint: string;
  onHold: () => void;
  children: ReactNode;
}
