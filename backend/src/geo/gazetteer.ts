// A set of places, indexed by name and by position.
import {
  type GeoPlace,
  type Language,
  type LatLng,
  LIMITS,
  toArabicDigits,
} from '@carpool/common';
import type { Entry, Names } from './entry.ts';
import { isArabic } from './merge-duplicates.ts';
import { NearestPlaces, NearestStreets } from './nearest.ts';
import { NameIndex } from './search/name-index.ts';

const RESULTS = 10;
const STREET_WITHIN_M = 150;

function present(entry: Entry, language: Language): GeoPlace {
  const { id, kind, names, lat, lng } = entry;
  const shown = (text: string): string =>
    isArabic(text) ? toArabicDigits(text) : text;
  const name = shown(names[language]);
  const areaName = entry.area && shown(entry.area[language]);
  const area = areaName && areaName !== name ? areaName : undefined;
  const address = area
    ? [name, area].join(language === 'ar' ? '، ' : ', ')
    : name;
  return {
    id,
    kind,
    name,
    area,
    address: [...address].slice(0, LIMITS.addressLength).join(''),
    lat,
    lng,
  };
}

function nearTo({ en, ar }: Names): Names {
  return { en: `Near ${en}`, ar: `قرب ${ar}` };
}

export class Gazetteer {
  private readonly places: NearestPlaces;
  private readonly streets: NearestStreets;

  private constructor(
    readonly entries: Entry[],
    private readonly names: NameIndex,
  ) {
    this.places = new NearestPlaces(entries);
    this.streets = new NearestStreets(entries);
  }

  static async of(entries: Entry[]): Promise<Gazetteer> {
    return new Gazetteer(entries, await NameIndex.of(entries));
  }

  search(text: string, language: Language, near?: LatLng): GeoPlace[] {
    return this.names
      .search(text, near, RESULTS)
      .map((entry) => present(entry, language));
  }

  /** The nearest street, else the landmark or area that the point is in, else the nearest town. */
  reverse(point: LatLng, language: Language): GeoPlace {
    const area = this.places.areaOf(point);
    const street = this.streets.find(point, STREET_WITHIN_M);
    // A long street runs through several districts.
    const here = street
      ? { ...street, area: area?.names ?? street.area }
      : (this.places.find(point, ['landmark']) ?? area);
    if (here) return present(here, language);
    const town = this.places.find(
      point,
      ['city', 'district', 'town', 'village'],
      Infinity,
    ) as Entry;
    return present({ ...town, names: nearTo(town.names) }, language);
  }
}
