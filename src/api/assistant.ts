import type { AssistantAnswer, DraftBody } from '@contract/assistant';

import { api } from './client';

export function askAssistant(body: DraftBody): Promise<AssistantAnswer> {
  return api.post('/assistant/draft', body);
}
