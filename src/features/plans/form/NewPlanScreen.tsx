import type { NewPlanBody } from '@contract/plans';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { changePlan, publishPlan } from '@/api/plans';
import { useMe } from '@/api/profiles';
import { proposePlan } from '@/api/together';
import { useViewedTrip } from '@/features/travel/TravelBanner';
import { useCreateOnce } from '@/hooks/useCreateOnce';

import { newDraft, nextEvening, type PlanSuggestion } from './draft';
import { PlanForm } from './PlanForm';

export function NewPlanScreen({ suggestion }: { suggestion: PlanSuggestion }): ReactElement {
  const home = useMe().data?.city ?? null;
  const trip = useViewedTrip();
  const [initial] = useState(() =>
    newDraft(trip?.city ?? home, { starts_local: trip && nextEvening(trip.city.timezone, trip.from), ...suggestion }),
  );
  const togetherId = typeof suggestion.together_id === 'string' && suggestion.together_id;
  const publish = useCreateOnce(
    togetherId ? (body: NewPlanBody) => proposePlan(togetherId, body) : publishPlan,
    changePlan,
  );

  return (
    <PlanForm
      initial={initial}
      forTwo={!!togetherId}
      save={publish}
      onSaved={({ id }) => router.replace(`/plans/${id}`)}
    />
  );
}
