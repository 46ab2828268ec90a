import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewPlanScreen } from '@/features/plans/form/NewPlanScreen';

export default function NewPlanRoute(): ReactElement {
  return <NewPlanScreen suggestion={useLocalSearchParams()} />;
}
