import { z } from 'zod';

import { INTERESTS, type Interest } from './catalog';
import { CONNECTION_LIMITS } from './connections-limits';
import { idField, oneOf, pageQuery, typedText } from './fields';
import type { MayBeHeld } from './screening';

const request = z.object({ to_id: idField('The member'), kind: oneOf(['social', 'romantic'], 'The kind') });

export const newConnectionBody = z.discriminatedUnion(
  'context_type',
  [
    request.extend({
      context_type: z.literal('message'),
      context_ref: typedText({ label: 'The message', max: CONNECTION_LIMITS.message, multiline: true }),
    }),
    request.extend({ context_type: z.literal('plan'), context_ref: idField('The plan') }),
    request.extend({
      context_type: z.literal('interest'),
      context_ref: z.string('Choose an interest.').trim().toLowerCase().pipe(oneOf(INTERESTS, 'The interest')),
    }),
  ],
  'A request needs a context: a message, a shared plan or a common interest.',
);
export type NewConnectionBody = z.output<typeof newConnectionBody>;

export type ConnectionKind = NewConnectionBody['kind'];
export type ContextType = NewConnectionBody['context_type'];
export type ConnectionStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'removed';
export type ConnectionMove = 'accept' | 'decline' | 'withdraw' | 'remove';

export const connectionsQuery = pageQuery.extend({
  status: oneOf(['pending', 'accepted', 'declined'], 'The status').optional(),
});
export type ConnectionsQuery = z.output<typeof connectionsQuery>;

/** As one of its two members sees it. A declined request stays `pending` for whoever sent it. */
export interface Connection extends MayBeHeld {
  id: string;
  status: ConnectionStatus;
  direction: 'sent' | 'received';
  kind: ConnectionKind;
  context_type: ContextType;
  /** The message, the plan's id or the interest. */
  context_ref: string;
  /** For a plan that the viewer can still see. */
  plan_title: string | null;
  /** While it is accepted. */
  conversation_id: string | null;
  created_at: string;
}

export interface SharedPlan {
  id: string;
  title: string;
}

/** What a profile says of its owner and the viewer together. */
export interface CommonGround {
  /** Null when the viewer is free to ask. */
  connection: Connection | null;
  shared_interests: Interest[];
  /** The latest few that both are going to, or went to. */
  shared_plans: SharedPlan[];
}
