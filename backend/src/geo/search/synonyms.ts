// Words that mean the same in a place's name, across both languages.
import { wordsOf } from '@carpool/common';

/** People add or leave out these, so they count little. */
const GENERIC = [
  'street st شارع ش sharia share3',
  'city مدينة madinet madinat',
  'district حي hay قسم qism مركز markaz',
];

const OTHERS = [
  'road rd طريق tariq',
  'square sq ميدان midan',
  'bridge كوبري kobri',
  'station محطة mahatet',
  'airport مطار matar',
  'university uni جامعة gam3a gam3et',
  'school مدرسة madraset',
  'hospital مستشفى mostashfa',
  'club نادي nadi',
  'mosque مسجد جامع masjid',
  'church كنيسة',
  'gardens حدائق حدايق',
  'centre center سنتر',
  'new الجديدة الجديد',
  'north الشمالي شمال',
  'south الجنوبي جنوب',
  '1 first الأول الأولى أول',
  '2 second الثاني الثانية',
  '3 third الثالث الثالثة',
  '4 fourth الرابع الرابعة',
  '5 fifth الخامس الخامسة خمسة',
  '6 sixth six السادس السادسة ستة',
  '7 seventh السابع السابعة',
  '8 eighth الثامن الثامنة',
  '9 ninth nine التاسع التاسعة تسعة',
  '10 tenth العاشر العاشرة',
  '90 ninety التسعين',
];

const GROUPS = new Map(
  [...GENERIC, ...OTHERS]
    .map((group) => wordsOf(group))
    .flatMap((group) => group.map((word) => [word, group] as const)),
);
const GENERIC_WORDS = new Set(GENERIC.flatMap((group) => wordsOf(group)));

/** Its group, which holds the word itself and always starts with the same one. */
export function synonymsOf(word: string): readonly string[] {
  return GROUPS.get(word) ?? [word];
}

export function isGeneric(word: string): boolean {
  return GENERIC_WORDS.has(word);
}
