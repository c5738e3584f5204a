import type { GeoKind, Language, LatLng } from '@carpool/common';

/** A place with a name in one script only has it under both languages. */
export type Names = Record<Language, string>;

/** One searchable place, built in or imported. */
export interface Entry extends LatLng {
  id: string;
  kind: GeoKind;
  names: Names;
  aliases: string[];
  /** The district, city or governorate that it lies in. */
  area?: Names;
  /** A street's course: each line is lng, lat, lng, lat… */
  lines?: number[][];
}

/** Whether other places can lie in it. */
export function isArea({ kind }: Entry): boolean {
  return ['city', 'district', 'town', 'village'].includes(kind);
}

export function isArabic(name: string): boolean {
  return /\p{Script=Arabic}/u.test(name);
}
