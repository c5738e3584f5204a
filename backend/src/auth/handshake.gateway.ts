import { JwtService } from '@nestjs/jwt';
import {
  type OnGatewayConnection,
  type OnGatewayInit,
  WebSocketGateway,
} from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import { sessionRoom, userRoom } from '../core/broadcaster.ts';
import { SessionsService, type TokenClaims } from './sessions.service.ts';

/** Admits signed-in users' sockets, and leaves their `Caller` in `socket.data`. */
@WebSocketGateway()
export class HandshakeGateway implements OnGatewayInit, OnGatewayConnection {
  constructor(
    private readonly jwt: JwtService,
    private readonly sessions: SessionsService,
  ) {}

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.admit(socket).then(
        (admitted) => next(admitted ? undefined : new Error('unauthorized')),
        () => next(new Error('service_unavailable')),
      );
    });
  }

  /** A sign-out during the handshake finds no socket to cut yet, so look once more. */
  async handleConnection(socket: Socket): Promise<void> {
    try {
      const sid: string = socket.data.sessionId;
      if (!(await this.sessions.callerFor({ sid }))) socket.disconnect(true);
    } catch {
      socket.conn.close();
    }
  }

  private async admit(socket: Socket): Promise<boolean> {
    const { auth, headers } = socket.handshake;
    const token = auth.token ?? headers.authorization?.replace(/^bearer /i, '');
    const claims = await this.jwt
      .verifyAsync<TokenClaims>(token)
      .catch(() => null);
    const caller = claims && (await this.sessions.callerFor(claims));
    if (!caller?.userId) return false;
    socket.data = caller;
    await socket.join([userRoom(caller.userId), sessionRoom(caller.sessionId)]);
    return true;
  }
}
