import type { Server, Socket } from 'socket.io';

import type { ClientEvents, ServerEvents } from '../../../contract/events';
import type { Viewer } from '../modules/auth/viewer';

type NodeEvents = Record<never, never>;

export type SocketServer = Server<ClientEvents, ServerEvents, NodeEvents, { viewer: Viewer }>;
export type MemberSocket = Socket<ClientEvents, ServerEvents, NodeEvents, { viewer: Viewer }>;
