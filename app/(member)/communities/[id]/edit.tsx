import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const EditCommunityScreen = deferred('EditCommunityScreen');

export default function EditCommunityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCommunityScreen id={id} />;
}
