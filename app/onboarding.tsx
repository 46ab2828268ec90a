import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function OnboardingRoute(): ReactElement {
  return <Screen header="none" />;
}
