import { Migration } from '@mikro-orm/migrations';

export class Migration0005Trust extends Migration {
  override up(): void {
    this.addSql(`alter table "circle" add "removed_ids" uuid[] not null;`);
    this.addSql(
      `create index "circle_member_circle_id_created_at_user_id_index" on "circle_member" ("circle_id", "created_at", "user_id");`,
    );
  }
}
