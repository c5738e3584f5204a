import { LIMITS } from '@carpool/common';
import { type INestApplicationContext, Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { MAX_PAYLOAD_BYTES, ServerLink } from './server-link.ts';

/** On PostgreSQL, makes rooms and their events span every server. */
export class SocketAdapter extends IoAdapter {
  private link?: ServerLink;

  constructor(
    app: INestApplicationContext,
    private readonly databaseUrl?: string,
  ) {
    super(app);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const server: Server = super.createIOServer(port, {
      ...options,
      serveClient: false,
      maxHttpBufferSize: LIMITS.bodyBytes,
    } as ServerOptions);
    if (!this.databaseUrl) return server;
    this.link = new ServerLink(this.databaseUrl, () => {
      // Greets the other servers, now that their answers will be heard.
      void server.sockets.adapter.init();
      // Evictions and notices may have passed unheard. The apps reconnect, and are checked anew.
      for (const socket of server.sockets.sockets.values()) socket.conn.close();
    });
    const errorHandler = (error: Error): void =>
      new Logger(SocketAdapter.name).warn(error);
    return server.adapter(
      createAdapter(this.link as unknown as Pool, {
        errorHandler,
        payloadThreshold: MAX_PAYLOAD_BYTES,
      }),
    );
  }

  override async dispose(): Promise<void> {
    await this.link?.close();
  }
}
