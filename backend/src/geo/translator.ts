// Recognises an address that the gazetteer wrote, to the letter, and words it in the other language.
import {
  type AddressTranslations,
  type Language,
  LANGUAGES,
} from '@carpool/common';
import { COMMA, nearTo, wordPlace } from './address.ts';
import { type Entry, isArea, type Names } from './entry.ts';
import { inSlices } from './in-slices.ts';

type Worded = Pick<Entry, 'names' | 'area'>;

const OTHER = { en: 'ar', ar: 'en' } as const;
const ADDRESS_FIELDS = new Set(['address', 'fromAddress', 'toAddress']);

function collectAddresses(value: object, into: Set<string>): Set<string> {
  for (const field in value) {
    const child: unknown = value[field as keyof typeof value];
    if (typeof child === 'string') {
      if (ADDRESS_FIELDS.has(field)) into.add(child);
    } else if (child && typeof child === 'object') {
      collectAddresses(child, into);
    }
  }
  return into;
}

/** Places by their text in one language. */
class Phrasebook {
  private readonly addresses = new Map<string, Worded>();
  private readonly streets = new Map<string, Worded>();
  private readonly areas = new Map<string, Worded>();

  constructor(private readonly language: Language) {}

  add(entry: Entry): void {
    const { name, address } = wordPlace(entry, this.language);
    keep(this.addresses, address, entry);
    if (entry.lines) keep(this.streets, name, entry);
    if (!isArea(entry)) return;
    keep(this.areas, name, entry);
    const near = nearTo(entry);
    keep(this.addresses, wordPlace(near, this.language).address, near);
  }

  find(address: string): Worded | undefined {
    return this.addresses.get(address) ?? this.streetInAnyArea(address);
  }

  /** A pin on a long street is named after the district around the pin. */
  private streetInAnyArea(address: string): Worded | undefined {
    const comma = COMMA[this.language];
    const at = address.lastIndexOf(comma);
    if (at < 0) return undefined;
    const street = this.streets.get(address.slice(0, at));
    const area = this.areas.get(address.slice(at + comma.length));
    return street && area && { names: street.names, area: area.names };
  }
}

function isBilingual({ en, ar }: Names): boolean {
  return en !== ar;
}

/** Of namesakes, the first that has a name in both languages. */
function keep(book: Map<string, Worded>, text: string, place: Worded): void {
  const held = book.get(text);
  if (!held || (!isBilingual(held.names) && isBilingual(place.names)))
    book.set(text, place);
}

export class Translator {
  private readonly books = {
    en: new Phrasebook('en'),
    ar: new Phrasebook('ar'),
  };

  static async of(entries: Entry[]): Promise<Translator> {
    const translator = new Translator();
    await inSlices(entries, (entry) => {
      for (const language of LANGUAGES) translator.books[language].add(entry);
    });
    return translator;
  }

  /** For the addresses anywhere in a reply or notice. Absent if none has any. */
  translationsIn(message: object): AddressTranslations | undefined {
    let translations: AddressTranslations | undefined;
    for (const address of collectAddresses(message, new Set())) {
      for (const language of LANGUAGES) {
        const place = this.books[language].find(address);
        const other = OTHER[language];
        const worded = place && wordPlace(place, other).address;
        if (worded && worded !== address)
          ((translations ??= {})[address] ??= {})[other] = worded;
      }
    }
    return translations;
  }
}
