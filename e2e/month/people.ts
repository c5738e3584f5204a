// The people of the month, as they are before its first morning.
import { saveCommute } from '../../backend/test/support/places.ts';
import { MAADI, signUp, signUpDriver, SMART_VILLAGE } from '../support/app.ts';

export async function meetEveryone(server) {
  const karim = await signUpDriver(
    server,
    { displayName: 'كريم عادل' },
    { make: 'هيونداي', model: 'إلنترا', colour: 'Silver' },
  );
  const stranger = await signUpDriver(server, { displayName: 'تامر' });
  const hoda = await signUp(server, { displayName: 'هدى', language: 'ar' });
  const mona = await signUp(server, { displayName: 'منى' });
  const omar = await signUp(server, { displayName: 'عمر', gender: 'male' });
  const circle = await karim.ok.post('/circles', { name: 'زمايل الشغل' });
  for (const member of [mona, omar])
    await member.ok.post('/circles/join', { inviteCode: circle.inviteCode });
  return { karim, stranger, hoda, mona, omar, circle };
}

/** Saves the commute, with an alert for new rides. */
export function watchCommute(rider) {
  if (rider.user.language === 'en') return saveCommute(rider, { alert: true });
  return rider.ok.post('/routes', {
    label: 'للشغل',
    from: { ...MAADI, address: 'المعادي، القاهرة' },
    to: { ...SMART_VILLAGE, address: 'القرية الذكية، الجيزة' },
    usualTime: '07:30',
    weekdays: [0, 1, 2, 3, 4],
    alert: true,
  });
}

/** Gives the kinds of the notices since the last call, oldest first, without the daily "on the way". */
export function newsOf(person) {
  const heard = new Set();
  return async () => {
    const fresh = (await person.notices()).filter(
      ({ id, kind }) => !heard.has(id) && kind !== 'trip_started',
    );
    for (const { id } of fresh) heard.add(id);
    return fresh.map(({ kind }) => kind).reverse();
  };
}
