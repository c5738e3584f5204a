// The people of the tours of requests and Trip Detail.
import { circleOf } from '../../backend/test/support/circles.ts';
import { MAADI, signUp, signUpDriver } from '../support/app.ts';
import { NAMED_ENDS } from '../support/commutes.ts';

const WORDS = {
  en: {
    names: [
      'Karim Mansour',
      'Mona Adel',
      'Abdelrahman Mohamed El-Shennawy',
      'Salma Nabil',
      'Nour Hassan',
    ],
    gate: 'Road 9, by the metro',
    note: 'I have one small bag',
    notes: 'No smoking, please',
  },
  ar: {
    names: [
      'كريم منصور',
      'منى عادل',
      'عبد الرحمن محمد عبد العزيز الشناوي',
      'سلمى نبيل',
      'Nour Hassan',
    ],
    gate: 'شارع ٩، جنب المترو',
    note: 'معايا شنطة صغيرة',
    notes: 'من غير تدخين لو سمحتم',
  },
};

/** A driver and four riders, the first of them in the driver's circle. */
export async function meet(server, language) {
  const { names, gate, note, notes } = WORDS[language];
  const driver = await signUpDriver(server, {
    displayName: names[0],
    sharePhone: true,
  });
  const riders = await Promise.all(
    names.slice(1).map((displayName, index) =>
      signUp(server, {
        displayName,
        gender: index === 1 ? 'male' : 'female',
        sharePhone: true,
      }),
    ),
  );
  await circleOf(driver, riders[0]);
  return {
    driver,
    riders,
    route: NAMED_ENDS,
    notes,
    otherPickup: { ...MAADI, lng: 31.249, address: NAMED_ENDS.fromAddress },
    asked: { note, pickup: { ...MAADI, lat: 29.966, address: gate } },
  };
}
