import { Migration } from '@mikro-orm/migrations';

export class Migration0001Initial extends Migration {
  override up(): void {
    this.addSql(`create table "holiday_change" (
        "id" text not null,
        "holiday" jsonb null,
        primary key ("id")
      );`);
    this.addSql(`create table "idempotency_key" (
        "id" text not null,
        "body_hash" text not null,
        "reply" text not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "idempotency_key_created_at_index" on "idempotency_key" ("created_at");`,
    );
    this.addSql(`create table "session" (
        "id" uuid not null,
        "phone" text not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(`create index "session_phone_index" on "session" ("phone");`);
    this.addSql(`create table "sign_in_code" (
        "id" uuid not null,
        "phone_hash" text not null,
        "address_hash" text not null,
        "code_hash" text null,
        "tries" int not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "sign_in_code_phone_hash_index" on "sign_in_code" ("phone_hash");`,
    );
    this.addSql(
      `create index "sign_in_code_created_at_index" on "sign_in_code" ("created_at");`,
    );
    this.addSql(`create table "socket_io_attachments" (
        "id" bigserial primary key,
        "created_at" timestamptz not null default now(),
        "payload" bytea not null
      );`);
    this.addSql(`create table "app_user" (
        "id" uuid not null,
        "phone" text null,
        "display_name" text not null,
        "gender" text not null,
        "language" text not null,
        "theme" text not null,
        "share_phone" boolean not null,
        "circles_only" boolean not null,
        "photo_id" uuid null,
        "trips_completed" int not null,
        "suspended_at" timestamptz null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `alter table "app_user" add constraint "app_user_phone_unique" unique ("phone");`,
    );
    this.addSql(`create table "trusted_rider" (
        "driver_id" uuid not null,
        "rider_id" uuid not null,
        "created_at" timestamptz not null,
        primary key ("driver_id", "rider_id")
      );`);
    this.addSql(
      `create index "trusted_rider_rider_id_driver_id_index" on "trusted_rider" ("rider_id", "driver_id");`,
    );
    this.addSql(`create table "trip" (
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
        "schedule_id" uuid null,
        "edited_singly" boolean not null,
        "cell_pair" double precision not null,
        "depart_at" timestamptz not null,
        "local_date" text not null,
        "local_time" text not null,
        "seats_taken" smallint not null,
        "status" text not null,
        "reason" text null,
        "started_at" timestamptz null,
        "ended_at" timestamptz null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "trip_active_index" on "trip" ("started_at") where status = 'active';`,
    );
    this.addSql(
      `create index "trip_unstarted_index" on "trip" ("depart_at") where status = 'scheduled';`,
    );
    this.addSql(
      `create index "trip_search_index" on "trip" ("cell_pair", "depart_at") where status = 'scheduled';`,
    );
    this.addSql(
      `create index "trip_driver_id_depart_at_id_index" on "trip" ("driver_id", "depart_at", "id");`,
    );
    this.addSql(
      `create unique index "trip_one_a_date_unique" on "trip" ("schedule_id", "local_date") where status <> 'cancelled' and schedule_id is not null;`,
    );
    this.addSql(
      `alter table "trip" add constraint "trip_never_oversold" check (seats_taken >= 0 and seats_taken <= seats);`,
    );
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
    this.addSql(`create table "sent_alert" (
        "user_id" uuid not null,
        "offer_id" uuid not null,
        primary key ("user_id", "offer_id")
      );`);
    this.addSql(`create table "seat_request" (
        "id" uuid not null,
        "trip_id" uuid not null,
        "passenger_id" uuid not null,
        "driver_id" uuid not null,
        "depart_at" timestamptz not null,
        "standing_seat_id" uuid null,
        "seats" smallint not null,
        "note" text not null,
        "pickup" jsonb null,
        "pickup_order" int not null,
        "status" text not null,
        "reason" text null,
        "message" text not null,
        "trip_at_close" jsonb null,
        "created_at" timestamptz not null,
        "decided_at" timestamptz null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "seat_request_picked_up_index" on "seat_request" ("passenger_id", "driver_id") where status = 'pickedUp';`,
    );
    this.addSql(
      `create index "seat_request_pending_index" on "seat_request" ("depart_at") where status = 'pending';`,
    );
    this.addSql(
      `create index "seat_request_driver_id_depart_at_id_index" on "seat_request" ("driver_id", "depart_at", "id");`,
    );
    this.addSql(
      `create index "seat_request_passenger_id_depart_at_trip_id_index" on "seat_request" ("passenger_id", "depart_at", "trip_id");`,
    );
    this.addSql(
      `create index "seat_request_trip_id_passenger_id_index" on "seat_request" ("trip_id", "passenger_id");`,
    );
    this.addSql(
      `create unique index "seat_request_one_open_unique" on "seat_request" ("trip_id", "passenger_id") where reason is null;`,
    );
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
      `create index "report_reported_id_index" on "report" ("reported_id");`,
    );
    this.addSql(
      `create index "report_reporter_id_created_at_index" on "report" ("reporter_id", "created_at");`,
    );
    this.addSql(`create table "place" (
        "id" uuid not null,
        "user_id" uuid not null,
        "label" text not null,
        "address" text not null,
        "lat" double precision not null,
        "lng" double precision not null,
        "kind" text not null,
        "note" text not null,
        "provider_place_id" text null,
        "position" int not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(`create index "place_user_id_index" on "place" ("user_id");`);
    this.addSql(
      `create unique index "place_one_of_a_kind_unique" on "place" ("user_id", "kind") where kind <> 'custom';`,
    );
    this.addSql(`create table "saved_route" (
        "id" uuid not null,
        "user_id" uuid not null,
        "label" text not null,
        "from_place_id" uuid not null,
        "to_place_id" uuid not null,
        "usual_time" text null,
        "weekdays" jsonb not null,
        "alert" boolean not null,
        "from_lat" double precision not null,
        "from_lng" double precision not null,
        "to_lat" double precision not null,
        "to_lng" double precision not null,
        "cell_pair" double precision not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "saved_route_alert_index" on "saved_route" ("cell_pair", "usual_time") where alert;`,
    );
    this.addSql(
      `create index "saved_route_to_place_id_index" on "saved_route" ("to_place_id");`,
    );
    this.addSql(
      `create index "saved_route_user_id_index" on "saved_route" ("user_id");`,
    );
    this.addSql(
      `alter table "saved_route" add constraint "saved_route_from_place_id_to_place_id_unique" unique ("from_place_id", "to_place_id");`,
    );
    this.addSql(`create table "photo" (
        "id" uuid not null,
        "user_id" uuid not null,
        "jpeg" bytea not null,
        primary key ("id")
      );`);
    this.addSql(
      `alter table "photo" add constraint "photo_user_id_unique" unique ("user_id");`,
    );
    this.addSql(`create table "notice" (
        "id" uuid not null,
        "user_id" uuid not null,
        "kind" text not null,
        "actor_id" uuid null,
        "trip_id" uuid null,
        "details" jsonb not null,
        "created_at" timestamptz not null,
        "read_at" timestamptz null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "notice_user_id_created_at_id_index" on "notice" ("user_id", "created_at", "id");`,
    );
    this.addSql(`create table "invite_guesses" (
        "user_id" uuid not null,
        "guesses" int not null,
        "since" timestamptz not null,
        primary key ("user_id")
      );`);
    this.addSql(`create table "former_number" (
        "phone_hash" text not null,
        "user_id" uuid not null,
        primary key ("phone_hash")
      );`);
    this.addSql(`create table "circle" (
        "id" uuid not null,
        "owner_id" uuid not null,
        "name" text not null,
        "invite_code" text not null,
        "removed_ids" uuid[] not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `alter table "circle" add constraint "circle_invite_code_unique" unique ("invite_code");`,
    );
    this.addSql(`create table "circle_member" (
        "circle_id" uuid not null,
        "user_id" uuid not null,
        "created_at" timestamptz not null,
        primary key ("circle_id", "user_id")
      );`);
    this.addSql(
      `create index "circle_member_circle_id_created_at_user_id_index" on "circle_member" ("circle_id", "created_at", "user_id");`,
    );
    this.addSql(
      `create index "circle_member_user_id_circle_id_index" on "circle_member" ("user_id", "circle_id");`,
    );
    this.addSql(`create table "block" (
        "blocker_id" uuid not null,
        "blocked_id" uuid not null,
        "created_at" timestamptz not null,
        primary key ("blocker_id", "blocked_id")
      );`);
    this.addSql(
      `create index "block_blocked_id_blocker_id_index" on "block" ("blocked_id", "blocker_id");`,
    );
    this.addSql(`create table "vehicle" (
        "id" uuid not null,
        "owner_id" uuid not null,
        "make" text not null,
        "model" text not null,
        "colour" text not null,
        "seats" smallint not null,
        "plate_letters" text not null,
        "plate_digits" text not null,
        "created_at" timestamptz not null,
        primary key ("id")
      );`);
    this.addSql(
      `create index "vehicle_owner_id_index" on "vehicle" ("owner_id");`,
    );
    this.addSql(
      `alter table "trusted_rider" add constraint "trusted_rider_driver_id_foreign" foreign key ("driver_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "trusted_rider" add constraint "trusted_rider_rider_id_foreign" foreign key ("rider_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "trip" add constraint "trip_driver_id_foreign" foreign key ("driver_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "standing_seat" add constraint "standing_seat_passenger_id_foreign" foreign key ("passenger_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "standing_seat" add constraint "standing_seat_driver_id_foreign" foreign key ("driver_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "sent_alert" add constraint "sent_alert_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "seat_request" add constraint "seat_request_trip_id_foreign" foreign key ("trip_id") references "trip" ("id");`,
    );
    this.addSql(
      `alter table "seat_request" add constraint "seat_request_passenger_id_foreign" foreign key ("passenger_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "schedule" add constraint "schedule_driver_id_foreign" foreign key ("driver_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "report" add constraint "report_reporter_id_foreign" foreign key ("reporter_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "report" add constraint "report_reported_id_foreign" foreign key ("reported_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "place" add constraint "place_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "saved_route" add constraint "saved_route_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "saved_route" add constraint "saved_route_from_place_id_foreign" foreign key ("from_place_id") references "place" ("id");`,
    );
    this.addSql(
      `alter table "saved_route" add constraint "saved_route_to_place_id_foreign" foreign key ("to_place_id") references "place" ("id");`,
    );
    this.addSql(
      `alter table "photo" add constraint "photo_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "notice" add constraint "notice_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "invite_guesses" add constraint "invite_guesses_user_id_foreign" foreign key ("user_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "former_number" add constraint "former_number_user_id_foreign" foreign key ("user_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "circle" add constraint "circle_owner_id_foreign" foreign key ("owner_id") references "app_user" ("id");`,
    );
    this.addSql(
      `alter table "circle_member" add constraint "circle_member_circle_id_foreign" foreign key ("circle_id") references "circle" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "circle_member" add constraint "circle_member_user_id_foreign" foreign key ("user_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "block" add constraint "block_blocker_id_foreign" foreign key ("blocker_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "block" add constraint "block_blocked_id_foreign" foreign key ("blocked_id") references "app_user" ("id") on update cascade on delete cascade;`,
    );
    this.addSql(
      `alter table "vehicle" add constraint "vehicle_owner_id_foreign" foreign key ("owner_id") references "app_user" ("id");`,
    );
  }
}
