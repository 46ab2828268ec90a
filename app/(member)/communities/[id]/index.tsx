import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const CommunityScreen = deferred('CommunityScreen');

export default function CommunityRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CommunityScreen id={id} />;
}
