import type { ReportTarget } from '@contract/reports';
import { create } from 'zustand';

import { onSessionEnd } from '@/auth/session';

export interface Reportable extends ReportTarget {
  /** Whom a block would be for: the profile's owner, the sender, the host or the community's owner. */
  member?: { id: string | null; display_name: string } | null;
  /** For an outsider, who isn't told the owner and blocks the community itself. */
  communityName?: string;
  /** Leaves a screen that the block has made unavailable. */
  afterBlock?: () => void;
}

/** Kept outside the screens, so that a report being typed outlives its target being hidden. */
export const useOpenReport = create<{ subject?: Reportable }>(() => ({}));

export const openReport = (subject: Reportable): void => useOpenReport.setState({ subject });
export const closeReport = (): void => useOpenReport.setState({ subject: undefined });
onSessionEnd(closeReport);
