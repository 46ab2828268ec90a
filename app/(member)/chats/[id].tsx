import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const ThreadScreen = deferred('ThreadScreen');

export default function ChatRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen key={id} id={id} />;
}
