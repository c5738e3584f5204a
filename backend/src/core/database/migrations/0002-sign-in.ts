import { Migration } from '@mikro-orm/migrations';

export class Migration0002SignIn extends Migration {
  override up(): void {
    this.addSql(`create table sign_in_code (
      id uuid primary key,
      phone_hash text not null,
      address_hash text not null,
      code_hash text,
      tries int not null,
      created_at timestamptz not null
    )`);
    this.addSql(
      'create index sign_in_code_phone_hash_index on sign_in_code (phone_hash)',
    );
    this.addSql(
      'create index sign_in_code_created_at_index on sign_in_code (created_at)',
    );
    this.addSql(`create table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea not null
    )`);
  }
}
