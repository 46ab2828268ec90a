import { admit } from '../modules/auth/viewer';
import type { Context } from '../shared/context';
import { asRefusal } from '../shared/http/render-failure';
import { takeMessages } from './messages';
import { memberRoom, sessionRoom } from './rooms';

export function acceptSockets(ctx: Context): void {
  ctx.io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      socket.data.viewer = await admit(ctx, typeof token === 'string' ? token : undefined, 'active');
      next();
    } catch (error) {
      const { status, code, message } = asRefusal(error, ctx.log);
      next(Object.assign(new Error(message), { data: { status, code } }));
    }
  });

  ctx.io.on('connection', (socket) => {
    const { viewer } = socket.data;
    void socket.join([memberRoom(viewer.id), sessionRoom(viewer.token_hash)]);
    takeMessages(ctx, socket);
  });
}
