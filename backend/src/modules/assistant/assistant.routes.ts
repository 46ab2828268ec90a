import { draftBody } from '../../../../contract/assistant';
import { route, type Route } from '../../shared/http/route';
import { answerPrompt } from './assistant.service';

export const assistantRoutes: Route[] = [
  route('POST /assistant/draft', { access: 'member', body: draftBody }, ({ ctx, viewer, body }) =>
    answerPrompt(ctx, viewer, body),
  ),
];
