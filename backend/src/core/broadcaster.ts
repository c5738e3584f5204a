import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { Server } from 'socket.io';

export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string =>
  `session:${sessionId}`;

/** The Socket.IO server, for features that only send. Call it after the commit. */
@WebSocketGateway()
export class Broadcaster {
  @WebSocketServer() readonly server!: Server;

  toUsers(userIds: string[], event: string, ...payload: object[]): void {
    // With no rooms, Socket.IO would send to everyone.
    if (userIds.length)
      this.server.to(userIds.map(userRoom)).emit(event, ...payload);
  }
}
