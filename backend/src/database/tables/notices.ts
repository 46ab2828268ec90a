import type { Generated } from 'kysely';

import type { NoticeSwitch } from '../../../../contract/notices';
import type { NoticeTopic } from '../../../../contract/notices-limits';
import type { Instant } from './columns';

export interface NoticeTables {
  notices: {
    user_id: string;
    id: string;
    seq: Generated<string>;
    kind: string;
    topic: NoticeTopic;
    actor_id: string | null;
    plan_id: string | null;
    community_id: string | null;
    wording: string;
    link: string;
    mail_subject: string | null;
    read: Generated<boolean>;
    created_at: Instant;
  };
  notice_switches: { user_id: string; name: NoticeSwitch; is_on: boolean };
}
