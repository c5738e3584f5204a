import { Migration } from '@mikro-orm/migrations';

export class Migration0007Accounts extends Migration {
  override up(): void {
    this.addSql(`alter table "app_user" add "suspended_at" timestamptz null;`);
    this.addSql(`create table "former_number" (
        "phone_hash" text not null,
        "user_id" uuid not null,
        primary key ("phone_hash")
      );`);
    this.addSql(
      `alter table "former_number" add constraint "former_number_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
  }
}
