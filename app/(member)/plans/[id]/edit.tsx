import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditPlanScreen } from '@/features/plans/form/EditPlanScreen';

export default function EditPlanRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPlanScreen id={id} />;
}
