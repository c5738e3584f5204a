import { Migration } from '@mikro-orm/migrations';

export class Migration0004StandingSeats extends Migration {
  override up(): void {
    this.addSql(`create table "standing_seat" (
        "id" uuid not null,
        "passenger_id" uuid not null,
        "driver_id" uuid not null,
        "legs" jsonb not null,
        "schedule_id" uuid not null,
        "return_schedule_id" uuid null,
        "seats" smallint not null,
        "note" text not null,
        "status" text not null,
        "reason" text null,
        "message" text not null,
        "turn" int not null,
        "created_at" timestamptz not null,
        "decided_at" timestamptz null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "standing_seat_return_index" on "standing_seat" ("return_schedule_id") where reason is null;`,
    );
    this.addSql(
      `create index "standing_seat_schedule_index" on "standing_seat" ("schedule_id") where reason is null;`,
    );
    this.addSql(
      `create index "standing_seat_driver_id_created_at_id_index" on "standing_seat" ("driver_id", "created_at", "id");`,
    );
    this.addSql(
      `create index "standing_seat_passenger_id_created_at_id_index" on "standing_seat" ("passenger_id", "created_at", "id");`,
    );
    this.addSql(
      `alter table "standing_seat" add constraint "standing_seat_passenger_id_foreign" foreign key ("passenger_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "standing_seat" add constraint "standing_seat_driver_id_foreign" foreign key ("driver_id") references "app_user" ("id");`,
    );
  }
}
