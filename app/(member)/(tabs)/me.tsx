import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function MeRoute(): ReactElement {
  return <Screen header="tab" />;
}
