import type { NoticeTopic } from '@contract/notices-limits';

import type { IconName } from '@/components/Icon';

interface Topic {
  icon: IconName;
  /** The first words of the query keys that such a notice makes stale. */
  stale: string[];
}

export const TOPICS: Record<NoticeTopic, Topic> = {
  plans: { icon: 'calendar', stale: ['plan', 'own-plans', 'readings', 'together'] },
  readings: { icon: 'sparkles', stale: ['readings'] },
  messages: { icon: 'chatbubble', stale: [] },
  connections: { icon: 'person-add', stale: ['person', 'connections', 'together'] },
  communities: { icon: 'people', stale: ['communities'] },
  forecasts: { icon: 'sunny', stale: ['cast'] },
  account: { icon: 'shield-checkmark', stale: ['me'] },
};
