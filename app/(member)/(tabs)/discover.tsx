import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

export default function DiscoverRoute(): ReactElement {
  return <Screen header="tab" />;
}
