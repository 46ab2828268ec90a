import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deferred } from '@/features/shell/deferred';

const ReadingScreen = deferred('ReadingScreen');

export default function ReadingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingScreen id={id} />;
}
