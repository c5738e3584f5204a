import {
  type CutOff,
  cutOffsIn,
  type JoinAnswer,
  seeEachOtherOnTrip,
} from '@carpool/common';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import type { Socket } from 'socket.io';
import { Broadcaster, userRoom } from '../core/broadcaster.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { LedgerService } from '../trips/ledger.service.ts';
import {
  type Judge,
  LiveAccessService,
  type Pass,
} from './live-access.service.ts';
import { PeerRelay, type RoomEvent, type Signed } from './peer-relay.ts';

const tripRoom = (tripId: string): string => `trip:${tripId}`;
/** Holds a socket while its join is checked. Nothing is sent to it. */
const doorway = (tripId: string): string => `joining:${tripId}`;

export function userOf(socket: Socket): string {
  return socket.data.userId;
}

/** Who is in each active trip's room. Only joining and `recheck` read the database. */
@Injectable()
export class LiveRoomsService implements OnApplicationBootstrap {
  /** For each socket here, a pass for each trip that it joined. */
  private readonly passes = new WeakMap<Socket, Map<string, Pass>>();
  private peers!: PeerRelay;
  private blocksHeard = 0;

  constructor(
    private readonly access: LiveAccessService,
    private readonly broadcaster: Broadcaster,
    private readonly clock: Clock,
    private readonly db: Database,
    ledgers: LedgerService,
  ) {
    ledgers.onChanges((changes) => {
      for (const cutOff of cutOffsIn(changes)) {
        db.afterCommit(() => this.evict(cutOff));
      }
    });
  }

  onApplicationBootstrap(): void {
    this.peers = new PeerRelay(this.broadcaster.server, ([event, payload]) =>
      event === 'block'
        ? this.noteBlock(payload)
        : this.deliver(event, payload),
    );
  }

  /**
   * A removal that commits before the read is seen by it, and a later one finds
   * the socket in the doorway. A socket's joins must not overlap.
   */
  async join(socket: Socket, tripId: string): Promise<JoinAnswer> {
    void socket.join(doorway(tripId));
    try {
      const judge = await this.judge([tripId]);
      const { refusal, pass } = judge(tripId, userOf(socket));
      if (refusal || !socket.rooms.has(doorway(tripId))) {
        this.leave(socket, tripId);
        return { ok: false, code: refusal ?? 'not_found' };
      }
      void socket.join(tripRoom(tripId));
      const passes = this.passes.get(socket) ?? new Map<string, Pass>();
      this.passes.set(socket, passes.set(tripId, pass));
      return { ok: true };
    } finally {
      void socket.leave(doorway(tripId));
    }
  }

  leave(socket: Socket, tripId: string): void {
    void socket.leave(tripRoom(tripId));
    this.passes.get(socket)?.delete(tripId);
  }

  /** Sends to the trip's other members, if the socket is one itself. */
  relay(socket: Socket, event: RoomEvent, payload: { tripId: string }): void {
    const room = tripRoom(payload.tripId);
    const until = this.passes.get(socket)?.get(payload.tripId)?.until ?? 0;
    if (!socket.rooms.has(room) || this.clock.now() >= until) return;
    const signed = { ...payload, userId: userOf(socket) };
    this.deliver(event, signed, socket);
    this.peers.send(event, signed);
  }

  /** Call it in a block's transaction. From the commit on, no server passes positions between the two as fellow riders. */
  keepApart(blockerId: string, blockedId: string): void {
    this.db.afterCommit(() => {
      this.noteBlock([blockerId, blockedId]);
      this.peers.send('block', [blockerId, blockedId]);
    });
  }

  /** Checks all members here again, for a lifted block, or another server's word lost on its way. */
  async recheck(): Promise<void> {
    const members = [
      ...this.broadcaster.server.sockets.sockets.values(),
    ].flatMap((socket) =>
      [...(this.passes.get(socket)?.keys() ?? [])].map((tripId) => ({
        socket,
        tripId,
      })),
    );
    if (members.length === 0) return;
    const judge = await this.judge(
      new Set(members.map(({ tripId }) => tripId)),
    );
    for (const { socket, tripId } of members) {
      const { pass } = judge(tripId, userOf(socket));
      const passes = this.passes.get(socket);
      if (!pass) this.leave(socket, tripId);
      else if (passes?.has(tripId)) passes.set(tripId, pass);
    }
  }

  /** A read that overlapped a block may have missed it, and would undo it in a pass. */
  private async judge(tripIds: Iterable<string>): Promise<Judge> {
    const heard = this.blocksHeard;
    const judge = await this.access.judge(tripIds);
    return heard === this.blocksHeard ? judge : this.judge(tripIds);
  }

  private noteBlock([first, second]: [string, string]): void {
    this.blocksHeard++;
    for (const { holder } of this.passesOf(first))
      holder.blockedIds.push(second);
    for (const { holder } of this.passesOf(second))
      holder.blockedIds.push(first);
  }

  private passesOf(userId: string): Pass[] {
    return this.socketsIn(userRoom(userId)).flatMap((socket) => [
      ...(this.passes.get(socket)?.values() ?? []),
    ]);
  }

  /** On this server. */
  private socketsIn(room: string): Socket[] {
    const { adapter, sockets } = this.broadcaster.server.sockets;
    return [...(adapter.rooms.get(room) ?? [])].flatMap(
      (id) => sockets.get(id) ?? [],
    );
  }

  /** To the room's members on this server. */
  private deliver(event: RoomEvent, payload: Signed, sender?: Socket): void {
    const room = tripRoom(payload.tripId);
    const leftOut = this.socketsIn(room)
      .filter((socket) => {
        const pass = this.passes.get(socket)?.get(payload.tripId);
        return (
          socket === sender ||
          !pass ||
          !seeEachOtherOnTrip(pass.driverId, pass.holder, payload.userId)
        );
      })
      .map(({ id }) => id);
    this.broadcaster.server.local.to(room).except(leftOut).emit(event, payload);
  }

  private evict({ tripId, userId }: CutOff): void {
    const rooms = [tripRoom(tripId), doorway(tripId)];
    const sockets = this.broadcaster.server.in(
      userId ? userRoom(userId) : rooms,
    );
    // The adapter acts on this server only after it has told the others.
    sockets.local.socketsLeave(rooms);
    sockets.socketsLeave(rooms);
  }
}
