import type { Generated } from 'kysely';

import type { ReportReason } from '../../../../contract/catalog';
import type { ReportSnapshot, ReportState, ReportTarget } from '../../../../contract/reports';
import type { DefaultedInstant, Instant, Json } from './columns';

export interface ReportTables {
  view_stamps: { user_id: string; stamp: Generated<number> };
  reports: {
    id: Generated<string>;
    reporter_id: string | null;
    target_type: ReportTarget['type'];
    target_id: string;
    subject_id: string | null;
    reason: ReportReason;
    urgent: Generated<boolean>;
    filings: Generated<number>;
    note: string | null;
    status: Generated<ReportState>;
    snapshot: Json<ReportSnapshot>;
    created_at: DefaultedInstant;
    closed_at: Instant | null;
  };
}
