import type { PlanDetail } from '@contract/plans';
import type { MemberCard } from '@contract/profiles';
import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from '@/components/Row';
import { useStrings } from '@/i18n';
import { planStrings } from '@/i18n/en/plans';

import { isOver, phaseOf } from '../standing';
import { MoveButton } from './MoveButton';
import { PersonRow } from './PersonRow';

export function PlanPeople({ plan }: { plan: PlanDetail }): ReactElement {
  const t = useStrings(planStrings);

  // The host's list also has the guests who are under review, so that they can be removed.
  const guests =
    plan.requests?.filter(({ status }) => status === 'confirmed').map(({ member }) => member) ?? plan.attendees;

  function removeButton(guest: MemberCard): ReactNode {
    const request = plan.requests?.find(({ member }) => member.id === guest.id);
    if (!request || isOver(phaseOf(plan))) return null;
    return <MoveButton action="remove" planId={plan.id} requestId={request.id} name={guest.display_name} />;
  }

  return (
    <>
      <RowGroup title={t('detail.host')}>
        <PersonRow member={plan.host} />
      </RowGroup>
      {guests.length > 0 && (
        <RowGroup title={t(isOver(phaseOf(plan)) ? 'detail.wereGoing' : 'detail.going')}>
          {guests.map((guest) => (
            <PersonRow key={guest.id} member={guest} trailing={removeButton(guest)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
