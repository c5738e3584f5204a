// Egypt's public holidays by rule. Decrees move them, so the operator's changes come on top.
import {
  addDays,
  datesIn,
  type Holiday,
  type LocalDate,
  shiftRange,
  weekdayOf,
} from '@carpool/common';

type Named = [slug: string, en: string, ar: string];

/** By month and day. */
const FIXED: Record<string, Named> = {
  '01-07': ['coptic-christmas', 'Coptic Christmas', 'عيد الميلاد المجيد'],
  '01-25': [
    'january-25',
    '25 January Revolution and Police Day',
    'ثورة ٢٥ يناير وعيد الشرطة',
  ],
  '04-25': ['sinai-liberation', 'Sinai Liberation Day', 'عيد تحرير سيناء'],
  '05-01': ['labour-day', 'Labour Day', 'عيد العمال'],
  '06-30': ['june-30', '30 June Revolution', 'ثورة ٣٠ يونيو'],
  '07-23': ['july-23', '23 July Revolution', 'ثورة ٢٣ يوليو'],
  '10-06': ['armed-forces-day', 'Armed Forces Day', 'عيد القوات المسلحة'],
};
const SHAM_EL_NESSIM: Named = ['sham-el-nessim', 'Sham El Nessim', 'شم النسيم'];
const RAMADAN: Named = ['ramadan', 'Ramadan', 'رمضان'];

/** By Hijri month and day, with the number of days. */
const LUNAR: Record<string, [Named, days: number]> = {
  '1-1': [['islamic-new-year', 'Islamic New Year', 'رأس السنة الهجرية'], 1],
  '3-12': [['mawlid', 'The Prophet’s Birthday', 'المولد النبوي'], 1],
  '9-1': [RAMADAN, 30],
  '10-1': [['eid-al-fitr', 'Eid al-Fitr', 'عيد الفطر'], 3],
  '12-9': [
    ['eid-al-adha', 'Arafat and Eid al-Adha', 'وقفة عرفات وعيد الأضحى'],
    4,
  ],
};

/** Since 2020, a decree has nearly always moved these from the middle of a week to its Thursday. */
const MOVABLE =
  /^(january-25|sinai-liberation|labour-day|june-30|july-23|armed-forces-day|islamic-new-year)-/;
const THURSDAY = 4;

const HIJRI = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

function toHijri(date: LocalDate): Record<string, string> {
  const parts = HIJRI.formatToParts(new Date(date));
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

/** Meeus's Julian computus. The 13 days between the calendars hold from 1900 to 2099. */
function copticEaster(year: number): LocalDate {
  const toFullMoon = (19 * (year % 19) + 15) % 30;
  const toSunday = (2 * (year % 4) + 4 * (year % 7) - toFullMoon + 34) % 7;
  return addDays(`${year}-03-22`, toFullMoon + toSunday + 13);
}

function solar([slug, en, ar]: Named, date: LocalDate): Holiday {
  const id = `${slug}-${date.slice(0, 4)}`;
  return {
    id,
    kind: 'holiday',
    from: date,
    to: date,
    name: { en, ar },
    estimated: false,
  };
}

/** Its id has the Hijri year, since one can fall twice in a Gregorian year. */
function lunarFrom(from: LocalDate): Holiday[] {
  const { year, month, day } = toHijri(from);
  const entry = LUNAR[`${month}-${day}`];
  if (!entry) return [];
  const [named, days] = entry;
  const [slug, en, ar] = named;
  const last = addDays(from, days - 1);
  return [
    {
      id: `${slug}-${year}`,
      kind: named === RAMADAN ? 'ramadan' : 'holiday',
      from,
      // Ramadan may have only 29 days.
      to: toHijri(last).month === month ? last : addDays(last, -1),
      name: { en, ar },
      estimated: true,
    },
  ];
}

function onExpectedDay(holiday: Holiday): Holiday {
  const days = THURSDAY - weekdayOf(holiday.from);
  return MOVABLE.test(holiday.id) && days > 0
    ? { ...holiday, ...shiftRange(holiday, days), estimated: true }
    : holiday;
}

/** Those that start in a Gregorian year. */
export function egyptianHolidays(year: number): Holiday[] {
  const days = datesIn({ from: `${year}-01-01`, to: `${year}-12-31` });
  return [
    ...Object.entries(FIXED).map(([day, named]) =>
      solar(named, `${year}-${day}`),
    ),
    solar(SHAM_EL_NESSIM, addDays(copticEaster(year), 1)),
    ...days.flatMap(lunarFrom),
  ].map(onExpectedDay);
}
