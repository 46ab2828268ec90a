import { appRoleScript } from './010-app-role';
import { membersScript } from './020-members';
import { plansScript } from './030-plans';
import { readingsScript } from './040-readings';
import { chatScript } from './045-chat';
import { noticesScript } from './050-notices';
import { communitiesScript } from './055-communities';
import { peopleScript } from './070-people';
import { reportsScript } from './080-reports';
import { heldTextsScript } from './085-held-texts';
import { supportScript } from './085-support';
import { staffLogScript } from './095-staff-log';
import { todayScript } from './110-today';
import { travelTogetherScript } from './120-travel-together';
import { lastingEvidenceScript } from './130-lasting-evidence';
import { urgentTicketsScript } from './140-urgent-tickets';
import { communityBlocksScript } from './150-community-blocks';
import { blockedNamesScript } from './160-blocked-names';

/** Run in the order of their names. A released script is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '010-app-role': appRoleScript,
  '020-members': membersScript,
  '030-plans': plansScript,
  '040-readings': readingsScript,
  '045-chat': chatScript,
  '050-notices': noticesScript,
  '055-communities': communitiesScript,
  '070-people': peopleScript,
  '080-reports': reportsScript,
  '085-held-texts': heldTextsScript,
  '085-support': supportScript,
  '095-staff-log': staffLogScript,
  '110-today': todayScript,
  '120-travel-together': travelTogetherScript,
  '130-lasting-evidence': lastingEvidenceScript,
  '140-urgent-tickets': urgentTicketsScript,
  '150-community-blocks': communityBlocksScript,
  '160-blocked-names': blockedNamesScript,
};
