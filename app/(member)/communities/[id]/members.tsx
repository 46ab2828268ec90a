import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const RosterScreen = deferred('RosterScreen');

export default function RosterRoute(): ReactElement {
  const { id, status } = useLocalSearchParams<{ id: string; status?: string }>();
  return <RosterScreen id={id} status={status} />;
}
