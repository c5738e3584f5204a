import { Migration } from '@mikro-orm/migrations';

export class Migration0006Places extends Migration {
  override up(): void {
    this.addSql(`create table "place" (
        "id" uuid not null,
        "user_id" uuid not null
          constraint "place_user_id_foreign" references "app_user" ("id"),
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
        "user_id" uuid not null
          constraint "saved_route_user_id_foreign" references "app_user" ("id"),
        "label" text not null,
        "from_place_id" uuid not null
          constraint "saved_route_from_place_id_foreign" references "place" ("id"),
        "to_place_id" uuid not null
          constraint "saved_route_to_place_id_foreign" references "place" ("id"),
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
    this.addSql(`create table "sent_alert" (
        "user_id" uuid not null
          constraint "sent_alert_user_id_foreign" references "app_user" ("id"),
        "offer_id" uuid not null,
        primary key ("user_id", "offer_id")
      );`);
  }
}
