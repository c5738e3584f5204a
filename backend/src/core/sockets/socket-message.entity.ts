import { Entity, PrimaryKey, Property } from '@mikro-orm/decorators/legacy';

/** Where the socket adapter parks, for under a minute, a message too large for NOTIFY. */
@Entity({ tableName: 'socket_io_attachments' })
export class SocketMessageEntity {
  @PrimaryKey({ type: 'bigint' }) id!: string;
  @Property({ type: 'timestamptz', defaultRaw: 'now()' }) createdAt!: Date;
  @Property({ type: 'blob' }) payload!: Buffer;
}
