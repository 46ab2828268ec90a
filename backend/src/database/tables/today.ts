import type { Generated } from 'kysely';

import type { MoonPhase, Sign } from '../../../../contract/zodiac';
import type { Instant } from './columns';

export interface TodayTables {
  daily_casts: { user_id: string; date: string; forecast: string; moon_sign: Sign; phase: MoonPhase };
  draft_counts: { user_id: string; date: string; ends_at: Instant; used: Generated<number>; ever: Generated<number> };
}
