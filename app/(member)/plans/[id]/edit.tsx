import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const EditPlanScreen = deferred('EditPlanScreen');

export default function EditPlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPlanScreen id={id} />;
}
