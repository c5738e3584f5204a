import { Migration } from '@mikro-orm/migrations';

export class Migration0003Schedules extends Migration {
  override up(): void {
    this.addSql(`create table "schedule" (
        "id" uuid not null,
        "driver_id" uuid not null,
        "vehicle_id" uuid not null,
        "from_lat" double precision not null,
        "from_lng" double precision not null,
        "from_address" text not null,
        "to_lat" double precision not null,
        "to_lng" double precision not null,
        "to_address" text not null,
        "seats" smallint not null,
        "fuel_cost" smallint not null,
        "notes" text not null,
        "circle_ids" uuid[] not null,
        "women_only" boolean not null,
        "vehicle" jsonb not null,
        "depart_time" text not null,
        "weekdays" jsonb not null,
        "weekday_times" jsonb not null,
        "overrides" jsonb not null,
        "skips" jsonb not null,
        "start_date" text not null,
        "end_date" text not null,
        "active" boolean not null,
        "paired_schedule_id" uuid null,
        "is_return" boolean not null,
        "paired_day_shift" smallint not null,
        "top_up_on" text null,
        "reminded_of" text null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "schedule_reminder_index" on "schedule" ("end_date") where active and reminded_of is distinct from end_date;`,
    );
    this.addSql(
      `create index "schedule_top_up_index" on "schedule" ("top_up_on", "id") where top_up_on is not null;`,
    );
    this.addSql(
      `create index "schedule_driver_id_created_at_id_index" on "schedule" ("driver_id", "created_at", "id");`,
    );
    this.addSql(
      `alter table "schedule" add constraint "schedule_driver_id_foreign" foreign key ("driver_id") references "app_user" ("id");`,
    );
    this.addSql(`create table "holiday_change" (
        "id" text not null,
        "holiday" jsonb null,
        primary key ("id")
      );`);
  }
}
