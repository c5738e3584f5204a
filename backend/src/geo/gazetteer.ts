// A set of places, indexed by name and by position.
import type { GeoPlace, Language, LatLng } from '@carpool/common';
import { nearTo, wordPlace } from './address.ts';
import type { Entry } from './entry.ts';
import { NearestPlaces, NearestStreets } from './nearest.ts';
import { NameIndex } from './search/name-index.ts';
import { Translator } from './translator.ts';

const RESULTS = 10;
const STREET_WITHIN_M = 150;

function present(entry: Entry, language: Language): GeoPlace {
  const { id, kind, lat, lng } = entry;
  return { id, kind, ...wordPlace(entry, language), lat, lng };
}

export class Gazetteer {
  private readonly places: NearestPlaces;
  readonly streets: NearestStreets;

  private constructor(
    readonly entries: Entry[],
    readonly translator: Translator,
    private readonly names: NameIndex,
  ) {
    this.places = new NearestPlaces(entries);
    this.streets = new NearestStreets(entries);
  }

  static async of(entries: Entry[]): Promise<Gazetteer> {
    return new Gazetteer(
      entries,
      await Translator.of(entries),
      await NameIndex.of(entries),
    );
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
    return present(nearTo(town), language);
  }
}
