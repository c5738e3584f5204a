import { idField, type JoinAnswer, parsePing } from '@carpool/common';
import { Logger, type OnModuleDestroy } from '@nestjs/common';
import { type OnGatewayInit, WebSocketGateway } from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import { Clock } from '../core/clock.ts';
import { LiveRoomsService, userOf } from './live-rooms.service.ts';
import { RateGate } from './rate-gate.ts';

// A car at 180 km/h covers 50 m in a second.
const PING_GAP_MS = 500;
const PING_BURST = 20;
const JOIN_GAP_MS = 500;
const JOIN_BURST = 40;
const RECHECK_EVERY_MS = 30_000;

function tripIdIn(payload: unknown): string | undefined {
  return idField.parse((payload as { tripId?: unknown } | null)?.tripId).value;
}

/** Live location. Its handlers are plain listeners, as Nest's pipeline would cost more than the relay. */
@WebSocketGateway()
export class LiveGateway implements OnGatewayInit, OnModuleDestroy {
  private readonly logger = new Logger(LiveGateway.name);
  private readonly pings = new RateGate(PING_GAP_MS, PING_BURST);
  private readonly joins = new RateGate(JOIN_GAP_MS, JOIN_BURST);
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly rooms: LiveRoomsService,
    private readonly clock: Clock,
  ) {}

  afterInit(server: Server): void {
    server.on('connection', (socket) => {
      this.takeJoins(socket);
      this.takePositions(socket);
    });
    // Not a job: every server must look after its own sockets.
    this.timer = setInterval(() => this.tidy(), RECHECK_EVERY_MS).unref();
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
      if (!this.joins.allows(userOf(socket), this.clock.now())) {
        return answer({ ok: false, code: 'too_many_requests' });
      }
      turn = turn
        .then(() => this.rooms.join(socket, tripId))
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
    socket.on('ping', (payload: unknown) => {
      const ping = parsePing(payload);
      if (ping && this.pings.allows(userOf(socket), this.clock.now())) {
        this.rooms.relay(socket, 'ping', ping);
      }
    });
    socket.on('sharing:stop', (payload: unknown) => {
      const tripId = tripIdIn(payload);
      if (tripId && this.joins.allows(userOf(socket), this.clock.now())) {
        this.rooms.relay(socket, 'sharing:stopped', { tripId });
      }
    });
  }

  private tidy(): void {
    this.pings.forgetRested(this.clock.now());
    this.joins.forgetRested(this.clock.now());
    this.rooms.recheck().catch((error) => this.logger.error(error));
  }
}
