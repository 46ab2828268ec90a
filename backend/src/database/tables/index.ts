import type { ChatTables } from './chat';
import type { CommunityTables } from './communities';
import type { ConnectionTables } from './connections';
import type { HeldTextTables } from './held-texts';
import type { MemberTables } from './members';
import type { NoticeTables } from './notices';
import type { PlanTables } from './plans';
import type { ReadingTables } from './readings';
import type { ReportTables } from './reports';
import type { StaffTables } from './staff';
import type { SupportTables } from './support';
import type { TodayTables } from './today';
import type { TravelTogetherTables } from './travel-together';

export type Tables = ChatTables &
  CommunityTables &
  ConnectionTables &
  HeldTextTables &
  MemberTables &
  NoticeTables &
  PlanTables &
  ReadingTables &
  ReportTables &
  StaffTables &
  SupportTables &
  TodayTables &
  TravelTogetherTables;
