import { idField, type JoinAnswer, parsePing } from '@carpool/common';
import { Logger, type OnModuleDestroy } from '@nestjs/common';
import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Server, Socket } from 'socket.io';
import { LiveRoomsService, userOf } from './live-rooms.service.ts';
import type { RoomEvent } from './peer-relay.ts';

// For each user, in so many seconds. A car at 180 km/h covers 50 m in a second.
const PING_LIMIT = { points: 20, duration: 10 };
const JOIN_LIMIT = { points: 40, duration: 20 };
const RECHECK_EVERY_MS = 30_000;

function tripIdIn(payload: unknown): string | undefined {
  return idField.parse((payload as { tripId?: unknown } | null)?.tripId).value;
}

function allows(limit: RateLimiterMemory, socket: Socket): Promise<boolean> {
  return limit.consume(userOf(socket)).then(
    () => true,
    () => false,
  );
}

/** Live location. Its handlers are plain listeners, as Nest's pipeline would cost more than the relay. */
@WebSocketGateway()
export class LiveGateway implements OnGatewayInit, OnModuleDestroy {
  private readonly logger = new Logger(LiveGateway.name);
  private readonly pings = new RateLimiterMemory(PING_LIMIT);
  private readonly joins = new RateLimiterMemory(JOIN_LIMIT);
  private timer?: NodeJS.Timeout;

  constructor(private readonly rooms: LiveRoomsService) {}

  afterInit(server: Server): void {
    server.on('connection', (socket) => {
      this.takeJoins(socket);
      this.takePositions(socket);
    });
    // Not a job: every server must look after its own sockets.
    this.timer = setInterval(
      () => this.rooms.recheck().catch((error) => this.logger.error(error)),
      RECHECK_EVERY_MS,
    ).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private takeJoins(socket: Socket): void {
    let turn = Promise.resolve();
    socket.on('trip:join', (...args: unknown[]) => {
      const last = args.at(-1);
      const answer = (reply: JoinAnswer): void => {
        if (typeof last === 'function') last(reply);
      };
      const tripId = tripIdIn(args[0]);
      if (!tripId) return answer({ ok: false, code: 'invalid_input' });
      const isAllowed = allows(this.joins, socket);
      turn = turn
        .then(async (): Promise<JoinAnswer> =>
          (await isAllowed)
            ? this.rooms.join(socket, tripId)
            : { ok: false, code: 'too_many_requests' },
        )
        .then(answer, (error) => {
          this.logger.error(error);
          answer({ ok: false, code: 'service_unavailable' });
        });
    });
    socket.on('trip:leave', (payload: unknown) => {
      const tripId = tripIdIn(payload);
      if (!tripId) return;
      this.rooms.leave(socket, tripId);
      // And again after any join that is still being checked.
      turn = turn.then(() => this.rooms.leave(socket, tripId));
    });
  }

  private takePositions(socket: Socket): void {
    const relay = async (
      limit: RateLimiterMemory,
      event: RoomEvent,
      payload: { tripId: string },
    ): Promise<void> => {
      if (await allows(limit, socket)) this.rooms.relay(socket, event, payload);
    };
    socket.on('ping', (payload: unknown) => {
      const ping = parsePing(payload);
      if (ping) void relay(this.pings, 'ping', ping);
    });
    socket.on('sharing:stop', (payload: unknown) => {
      const tripId = tripIdIn(payload);
      if (tripId) void relay(this.joins, 'sharing:stopped', { tripId });
    });
  }
}
