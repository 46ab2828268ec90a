import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function WelcomeRoute(): ReactElement {
  return <Screen header="none" />;
}
