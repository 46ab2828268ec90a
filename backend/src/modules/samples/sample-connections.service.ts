import type { NewConnectionBody } from '../../../../contract/connections';
import { transact, type Context } from '../../shared/context';
import { postOnBehalf } from '../chat/membership.service';
import { lockPair } from '../connections/connections.queries';
import { askToConnect, CONNECTION_MOVES, moveConnection } from '../connections/connections.service';
import { sampleEmail, type SampleName } from './sample-city';
import { findSampleId } from './samples.queries';

interface SampleConnection {
  from: SampleName;
  to: SampleName;
  message: string;
  /** Without a reply, it is still waiting. */
  reply?: string;
}

const SAMPLE_CONNECTIONS: SampleConnection[] = [
  {
    from: 'farid',
    to: 'marta',
    message: 'You found the best light on the quay. Which bookshop did you mean?',
    reply: 'The one with the cat. I’ll show you after Sunday’s walk.',
  },
  {
    from: 'gus',
    to: 'tiago',
    message: 'I hear you know where the good jazz is.',
    reply: 'I know where it was last week. Thursday?',
  },
  { from: 'leonor', to: 'marta', message: 'Anyone who plans a Saturday around books is worth knowing.' },
];

export function addSampleConnections(ctx: Context): Promise<void> {
  return transact(ctx, async (ctx) => {
    const idOf = async (name: SampleName): Promise<string> => (await findSampleId(ctx.db, sampleEmail(name)))!;
    for (const { from, to, message, reply } of SAMPLE_CONNECTIONS) {
      const [fromId, toId] = [await idOf(from), await idOf(to)];
      if ((await lockPair(ctx.db, fromId, toId)).length > 0) continue;
      const request: NewConnectionBody = { to_id: toId, kind: 'social', context_type: 'message', context_ref: message };
      const { id } = await askToConnect(ctx, fromId, request);
      if (!reply) continue;
      await moveConnection(ctx, toId, id, CONNECTION_MOVES.accept);
      await postOnBehalf(ctx, { type: 'direct', id }, toId, reply);
    }
  });
}
