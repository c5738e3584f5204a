import { MAADI, SMART_VILLAGE } from './people.ts';

export const HELIOPOLIS = { lat: 30.09, lng: 31.323, address: 'Heliopolis' };

export function northOf(point, metres: number) {
  return { ...point, lat: point.lat + metres / 111_195 };
}

export function savePlace(person, input = {}) {
  return person.ok.post('/places', { label: 'Gym', ...HELIOPOLIS, ...input });
}

export function saveRoute(person, input = {}) {
  return person.ok.post('/routes', {
    label: 'To work',
    from: MAADI,
    to: SMART_VILLAGE,
    ...input,
  });
}

/** Home in Maadi, Work in Smart Village, and the route between them at 07:30. */
export async function saveCommute(
  person,
  input = {},
  labels = ['Home', 'Work'],
) {
  const home = await savePlace(person, {
    ...MAADI,
    label: labels[0],
    kind: 'home',
  });
  const work = await savePlace(person, {
    ...SMART_VILLAGE,
    label: labels[1],
    kind: 'work',
  });
  const route = await saveRoute(person, {
    usualTime: '07:30',
    weekdays: [0, 1, 2, 3, 4],
    ...input,
  });
  return { home, work, route };
}
