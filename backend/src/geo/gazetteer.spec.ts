import { distanceM, pointFields } from '@carpool/common';
import { beforeAll, describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { wordPlace } from './address.ts';
import { BEYOND_CAIRO } from './built-in/beyond-cairo.ts';
import { builtInEntries } from './built-in/built-in.ts';
import { GREATER_CAIRO } from './built-in/greater-cairo.ts';
import { entriesOf } from './built-in/place-list.ts';
import { Gazetteer } from './gazetteer.ts';

const CAIRO = { lat: 30.044, lng: 31.236 };
const ALEXANDRIA = { lat: 31.2, lng: 29.92 };

let gazetteer: Gazetteer;
beforeAll(async () => {
  gazetteer = await Gazetteer.of(await builtInEntries());
});

const names = (text, near?) =>
  gazetteer.search(text, 'en', near).map(({ name }) => name);

/** Each spelling must come first, with a position to search from and without. */
function finds(spellingsByName: Record<string, string>) {
  it.each(Object.entries(spellingsByName))('%s', (name, spellings) => {
    const wrong = spellings
      .split(' | ')
      .flatMap((text) =>
        [names(text), names(text, CAIRO)].map(([first]) => [text, first]),
      )
      .filter(([, first]) => first !== name);
    expect(wrong).toEqual([]);
  });
}

describe('everyday names and spellings', () => {
  finds({
    Maadi:
      "المعادي | المعادى | معادي | المَعَادِي | El Maadi | Al Ma'adi | ma3adi",
    Heliopolis: 'مصر الجديدة | مصر الجديده | هليوبوليس | Masr El Gedida',
    'Fifth Settlement': 'التجمع الخامس | tagamo3 | 5th Settlement',
    'Smart Village': 'القرية الذكية | القريه الذكيه | smart vill',
    '6th of October': '٦ أكتوبر | 6 اكتوبر | السادس من أكتوبر | 6 October',
    'Nasr City': 'مدينه نصر | Madinet Nasr',
    Madinaty: 'Madinaty | مدينتي',
  });
});

describe('spellings that no list holds', () => {
  finds({
    Maadi:
      'MAADI | elmaadi | maady | el-ma3ady | \u200fالمعـــادي\u200e | Maaid',
    Mokattam: 'Muqattam | mo2attam | el mokatam | المقطّم | mokkatam',
    Dokki: 'do2i | el do22y | Duqqi | الدقى | doki',
    Mohandessin: 'mohandseen | Muhandisin | el mohandesen | المهندسن | mohan',
    Heliopolis: 'misr al jadidah | heliopolos | hilyopolis | helio | مصر الجد',
    'Fifth Settlement':
      'el tagamo3 el 5ames | tagamoa khames | التجمع ٥ | التجمع الخا | fifth setlement',
    'Third Settlement': 'التجمع التالت | 3rd settlement',
    'Sheikh Zayed': 'el sheikh zayed | shei5 zayed | شيخ زايد | sheik zaid',
    '6th of October': '۶ اکتوبر | 6october | ٦اكتوبر | sixth of october',
    '10th of Ramadan': 'el 3asher men ramadan | ١٠ رمضان | 10 ramadan',
    Helwan: '7elwan | Hulwan | حلون',
    Abbassia: '3abaseya | abbasiya | العباسيه',
    'Hadayek El Kobba': '7adaye2 el 2obba | حدايق القبه | hadaiq al qubba',
    Zamalek: 'zamalik | zmalek | الزملك | Az Zamalik',
    Shubra: 'shobra | Choubra',
    Imbaba: 'امبابه | embaba',
    Smouha: 'semo7a | سموحه | somoha',
    'Abu Qir': 'ابوقير | abukir | abo 2eer',
    'Port Said': 'بور سعيد | portsaid | bor sa3id',
    Alexandria: 'اسكندرية | eskendereya | alex',
    'Cairo University': 'جامعه القاهره | gam3et el qahera | cairo uni',
    'American University in Cairo': 'auc | الجامعه الامريكيه',
    'Smart Village': 'smartvillage | el karya el zakeya | القرية الزكية',
  });
});

describe('searching', () => {
  it('finds every built-in place by each of its names', () => {
    const lost = gazetteer.entries.flatMap((entry) =>
      Object.values(entry.names).filter(
        (name) => gazetteer.search(name, 'en', entry)[0]?.id !== entry.id,
      ),
    );
    expect(lost).toEqual([]);
  });

  it('offers no faint sound-alikes beside names that have the very word', () => {
    expect(names('سمارت')).toEqual(['Smart Village']);
    expect(
      names('المعادى', CAIRO).filter((name) => !/Maadi|Degla/.test(name)),
    ).toEqual([]);
  });

  it('keeps Madinaty and Nasr City apart', () => {
    expect(names('Madinaty', CAIRO)).not.toContain('Nasr City');
    expect(names('Madinet Nasr', CAIRO)).not.toContain('Madinaty');
  });

  it.each(['مدينة', 'Madinet'])(
    'offers Nasr City early for %s alone',
    (text) => {
      expect(names(text, { lat: 29.96, lng: 31.257 }).slice(0, 3)).toContain(
        'Nasr City',
      );
    },
  );

  it('puts the nearer of two namesakes first', () => {
    const areaOf = (near) => gazetteer.search('محطة مصر', 'en', near)[0].area;
    expect([areaOf(CAIRO), areaOf(ALEXANDRIA)]).toEqual([
      'Cairo',
      'Alexandria',
    ]);
  });

  it('tells namesakes apart by an area that is typed', () => {
    const [first] = gazetteer.search('المطرية الدقهلية', 'en', CAIRO);
    expect(first.area).toBe('Dakahlia');
  });

  it('gives one result for a town that both sources have', () => {
    const found = gazetteer.search('حلوان', 'ar');
    expect(found.filter(({ name }) => name === 'حلوان')).toHaveLength(1);
  });

  it('answers in the language asked for, and names the city', () => {
    expect(gazetteer.search('المعادي', 'en')[0].address).toBe('Maadi, Cairo');
    expect(gazetteer.search('maadi', 'ar')[0].address).toBe('المعادي، القاهرة');
    expect(gazetteer.search('cairo', 'en')[0].address).toBe('Cairo');
  });

  it.each(['xqzwv', '???', '<script>', 'constructor', '😀'])(
    'finds nothing for %s',
    (text) => expect(names(text)).toEqual([]),
  );

  it('answers any text, and the same way twice', async () => {
    const unit = fc.constantFrom(...'ال معديةٌ٦ elma3d2 7.-’');
    await fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit }), fc.string({ unit: 'grapheme' })),
        (text) => expect(names(text, CAIRO)).toEqual(names(text, CAIRO)),
      ),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('reverse look-up', () => {
  it.each([
    [{ lat: 29.961, lng: 31.259 }, 'Maadi, Cairo'],
    [{ lat: 30.078, lng: 31.024 }, 'Smart Village, Giza'],
    [{ lat: 30.0272, lng: 31.2085 }, 'Cairo University, Giza'],
    [{ lat: 30.79, lng: 31.01 }, 'Tanta, Gharbia'],
    [{ lat: 29, lng: 25.2 }, 'Near Siwa Oasis, Matrouh'],
  ])('names %j', (point, address) => {
    expect(gazetteer.reverse(point, 'en').address).toBe(address);
  });
});

describe('translating addresses', () => {
  const translate = (address) =>
    gazetteer.translator.translationsIn({ address })?.[address];

  it('words every built-in place, and every pin, in the other language', () => {
    const pins = [{ lat: 29, lng: 25.2 }, ...gazetteer.entries];
    const pairs = [
      ...gazetteer.entries.map(
        (entry) => (language) => wordPlace(entry, language),
      ),
      ...pins.map((pin) => (language) => gazetteer.reverse(pin, language)),
    ].map((word) => [word('en').address, word('ar').address]);
    expect(
      pairs.map(([en, ar]) => [translate(ar)?.en, translate(en)?.ar]),
    ).toEqual(pairs);
  });

  it.each([
    'Maadi',
    'maadi, cairo',
    'Maadi, Giza',
    '12 Road 9, Maadi, Cairo',
    'Near Cairo Airport, Cairo',
    'جنب البنزينة، المعادي',
    '__proto__',
  ])('leaves %s as its author wrote it', (address) => {
    expect(gazetteer.translator.translationsIn({ address })).toBeUndefined();
  });

  it('knows a street in each district that it runs through', async () => {
    const street = {
      id: 'way/1',
      kind: 'street',
      names: { en: 'Road 9, East', ar: 'شارع 9 شرق' },
      aliases: [],
      area: { en: 'Maadi', ar: 'المعادي' },
      lat: 29.96,
      lng: 31.257,
      lines: [[31.257, 29.96, 31.277, 29.958]],
    };
    const { translator } = await Gazetteer.of([...gazetteer.entries, street]);
    expect(
      translator.translationsIn({ address: 'Road 9, East, Degla' }),
    ).toEqual({
      'Road 9, East, Degla': { ar: 'شارع ٩ شرق، دجلة' },
    });
  });
});

describe('the built-in list', () => {
  const listed = [...GREATER_CAIRO, ...BEYOND_CAIRO].flatMap(entriesOf);

  it('has 150 or more places, none of them lost in merging', () => {
    const ids = gazetteer.entries.map(({ id }) => id);
    expect(listed.length).toBeGreaterThanOrEqual(150);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids).toEqual(expect.arrayContaining(listed.map(({ id }) => id)));
  });

  it('gives every place both names, an area and a position in Egypt', () => {
    const faulty = gazetteer.entries.filter(
      ({ names: { en, ar }, area, lat, lng }) =>
        !/^[ -~]+$/.test(en) ||
        /[a-z]/i.test(ar) ||
        !area ||
        pointFields.lat.parse(lat).fault ||
        pointFields.lng.parse(lng).fault,
    );
    expect(faulty).toEqual([]);
  });

  it('puts no two places on one spot', () => {
    const stacked = listed.filter((a) =>
      listed.some((b) => a !== b && distanceM(a, b) < 100),
    );
    expect(stacked).toEqual([]);
  });
});
