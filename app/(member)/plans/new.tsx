import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const NewPlanScreen = deferred('NewPlanScreen');

export default function NewPlanRoute(): ReactElement {
  return <NewPlanScreen suggestion={useLocalSearchParams()} />;
}
