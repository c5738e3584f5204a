// Reads a place's names and kind from OpenStreetMap's tags, or from a GeoJSON feature's properties.
import { type GeoKind, withoutInvisibleMarks } from '@carpool/common';
import { type Entry, isArabic } from '../entry.ts';

export type Tags = Record<string, string | undefined>;
export type Description = Pick<Entry, 'kind' | 'names' | 'aliases'>;

const MAX_NAME_LENGTH = 120;
const OTHER_NAME =
  /^((alt|short|official|int|loc|old)_names?(:(ar|en))?|name:arz)$/;
const IN_OUR_SCRIPTS = /^[^\p{L}]*[\p{Script=Arabic}\p{Script=Latin}]|^\d+$/u;

/** By `place`, or by the `kind` of Who's On First or of an operator's own file. */
const AREAS: Record<string, GeoKind> = {
  city: 'city',
  town: 'town',
  borough: 'district',
  district: 'district',
  suburb: 'district',
  quarter: 'district',
  neighbourhood: 'district',
  county: 'village',
  village: 'village',
  hamlet: 'village',
  locality: 'village',
  square: 'landmark',
  landmark: 'landmark',
  station: 'station',
  street: 'street',
};
/** Too large for their middle to be anywhere that one could meet. */
const REGIONS = /^(country|state|region|province|governorate|sea)$/;
const ROADS =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|residential|unclassified|living_street|service|pedestrian|road)$/;
const KINDS_BY_TAG: [GeoKind, string, RegExp][] = [
  ['street', 'highway', ROADS],
  ['station', 'railway', /^(station|halt)$/],
  ['station', 'amenity', /^bus_station$/],
  ['landmark', 'amenity', /^(university|college|hospital)$/],
  ['landmark', 'aeroway', /^(aerodrome|terminal)$/],
  ['landmark', 'shop', /^mall$/],
  ['landmark', 'leisure', /^stadium$/],
  ['landmark', 'landuse', /^(residential|commercial|industrial)$/],
];
/** Any other named thing with one of these is a small place. Rivers, railways and bus routes are not. */
const SPOT_KEYS =
  'amenity shop tourism leisure office historic building healthcare public_transport'.split(
    ' ',
  );

function tidy(name = ''): string {
  const text = withoutInvisibleMarks(name)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  return text.length <= MAX_NAME_LENGTH && IN_OUR_SCRIPTS.test(text)
    ? text
    : '';
}

function kindOf(tags: Tags): GeoKind | undefined {
  const place = (tags.place ?? tags.kind ?? '').trim().toLowerCase();
  if (Object.hasOwn(AREAS, place)) return AREAS[place];
  const [kind] =
    KINDS_BY_TAG.find(([, key, values]) => values.test(tags[key] ?? '')) ?? [];
  return kind ?? (SPOT_KEYS.some((key) => tags[key]) ? 'spot' : undefined);
}

/** Nothing for what has no name, or is no place to go to. `otherwise` is the kind when no tag gives one. */
export function describe(
  tags: Tags,
  otherwise?: GeoKind,
): Description | undefined {
  const kind = kindOf(tags) ?? otherwise;
  if (!kind || REGIONS.test(tags.place ?? tags.kind ?? '')) return undefined;
  const others = Object.keys(tags)
    .filter((key) => OTHER_NAME.test(key))
    .sort()
    .flatMap((key) => tags[key]?.split(';') ?? []);
  // The script decides a name's language, since the tags are often filled in the wrong one.
  const all = [tags['name:en'], tags['name:ar'], tags.name, ...others]
    .map((name) => tidy(name))
    .filter(Boolean);
  const [first] = all;
  if (!first) return undefined;
  const en = all.find((name) => !isArabic(name)) ?? first;
  const ar = [tidy(tags['name:ar']), ...all].find(isArabic) ?? first;
  const aliases = all.filter((name) => name !== en && name !== ar);
  return { kind, names: { en, ar }, aliases: [...new Set(aliases)] };
}
