import { Migration } from '@mikro-orm/migrations';

export class Migration0005Trust extends Migration {
  override up(): void {
    this.addSql(`alter table "circle" add "removed_ids" uuid[] not null;`);
    this.addSql(
      `create index "circle_member_circle_id_created_at_user_id_index" on "circle_member" ("circle_id", "created_at", "user_id");`,
    );
    this.addSql(`create table "invite_guesses" (
        "user_id" uuid not null,
        "guesses" int not null,
        "since" timestamptz not null,
        primary key ("user_id")
      );`);
    this.addSql(
      `alter table "invite_guesses" add constraint "invite_guesses_user_id_foreign" foreign key ("user_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(`create table "report" (
        "id" uuid not null,
        "reporter_id" uuid not null,
        "reported_id" uuid not null,
        "reason" text not null,
        "message" text not null,
        "created_at" timestamptz not null,
        "closed_at" timestamptz null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "report_reporter_id_created_at_index" on "report" ("reporter_id", "created_at");`,
    );
    this.addSql(
      `create index "report_reported_id_index" on "report" ("reported_id");`,
    );
    this.addSql(
      `alter table "report" add constraint "report_reporter_id_foreign" foreign key ("reporter_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "report" add constraint "report_reported_id_foreign" foreign key ("reported_id") references "app_user" ("id");`,
    );
  }
}
