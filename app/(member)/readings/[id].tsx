import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReadingScreen } from '@/features/reading/ReadingScreen';

export default function ReadingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReadingScreen id={id} />;
}
