import {
  HELIOPOLIS,
  northOf,
  saveCommute,
  savePlace,
} from '../backend/test/support/places.ts';
import {
  button,
  byTestId,
  expect,
  field,
  MAADI,
  sheet,
  signUp,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  dragBy,
  drawnMap,
  longPress,
  marker,
  positionOf,
} from './support/map.ts';
import {
  choosePlace,
  picker,
  pickPlace,
  placeField,
} from './support/places.ts';

const placesOf = async (person) => (await person.ok.get('/places')).items;
const card = (page, label: string) =>
  byTestId(page, 'place-card').filter({ hasText: label });
const standingAt = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

test('places are saved by search, by long-press and by current location', async ({
  server,
  open,
}) => {
  const me = await signUp(server);
  const page = await open(me, {
    permissions: ['geolocation'],
    geolocation: standingAt({ lat: 24.7, lng: 46.7 }),
  });

  await button(page, 'Add Home').click();
  await button(page, 'Search for a place').click();
  await choosePlace(page, 'ma3adi', 'Maadi');
  await expect(field(page, 'Address')).toHaveValue(/Maadi/);
  await field(page, 'Address').fill('12 Road 9, Maadi');
  await field(page, 'Landmark (optional)').fill('Gate 2');
  await drawnMap(page);
  const found = await positionOf(marker(page, 'pin'));
  await dragBy(marker(page, 'pin'), 8, 0);
  await expect.poll(() => positionOf(marker(page, 'pin'))).not.toEqual(found);
  await button(page, 'Save place').click();
  await expect(toast(page)).toContainText('Home saved');

  await button(page, 'Add Work').click();
  await longPress(page, { x: 280, y: 250 });
  await expect(field(page, 'Address')).not.toHaveValue('');
  await field(page, 'Landmark (optional)').fill('Tower B');
  await button(page, 'Enlarge the map').click();
  await longPress(page, { x: 100, y: 500 });
  await button(page, 'Use this point').click();
  // The map shrinks for the fields, and the pin must stay on it.
  await expect(marker(page, 'pin')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save place').click();

  await button(page, 'Add a place').click();
  await button(page, 'Current location').click();
  await expect(text(page, 'Choose a point in Egypt.')).toBeVisible();
  await page.context().setGeolocation(standingAt(HELIOPOLIS));
  await button(page, 'Current location').click();
  await field(page, 'Name').fill('x'.repeat(31));
  await button(page, 'Save place').click();
  await expect(text(page, 'Keep this within 30 characters.')).toBeVisible();
  await field(page, 'Name').fill('Gym');
  await button(page, 'Save place').click();
  await expect(button(page, 'Gym')).toBeVisible();

  const [home, work, gym] = await placesOf(me);
  expect(home).toMatchObject({
    kind: 'home',
    label: 'Home',
    address: '12 Road 9, Maadi',
    note: 'Gate 2',
  });
  expect(home.lng).toBeGreaterThan(found.lng);
  expect(work).toMatchObject({ kind: 'work', label: 'Work', note: 'Tower B' });
  expect(gym).toMatchObject({
    kind: 'custom',
    lat: HELIOPOLIS.lat,
    lng: HELIOPOLIS.lng,
  });
});

test('places are renamed, reordered, moved and deleted, with their routes', async ({
  server,
  open,
}) => {
  const me = await signUp(server);
  const { home, route } = await saveCommute(me);
  await savePlace(me);
  const page = await open(me, {
    permissions: ['geolocation'],
    geolocation: standingAt(northOf(HELIOPOLIS, 20)),
  });
  await tab(page, 'Saved').click();

  await card(page, 'Gym').click();
  await field(page, 'Name').fill('Club');
  await button(page, 'Save place').click();
  await button(page, 'Reorder').click();
  await button(page, 'Move Club up').click();
  await button(page, 'Move Home down').click();
  await button(page, 'Save this order').click();
  await expect(button(page, 'Reorder')).toBeVisible();
  expect((await placesOf(me)).map(({ label }) => label)).toEqual([
    'Club',
    'Home',
    'Work',
  ]);

  await button(page, 'Add a place').click();
  await button(page, 'Current location').click();
  await expect(text(page, 'This spot is already saved as Club.')).toBeVisible();
  await page.getByRole('radio', { name: 'Home' }).click();
  await expect(text(page, 'You already have a Home.')).toBeVisible();
  await button(page, 'Move Home here').click();
  await expect(toast(page)).toContainText('Home saved');
  expect((await me.ok.get(`/routes/${route.id}`)).from).toMatchObject({
    id: home.id,
    label: 'Home',
    lng: HELIOPOLIS.lng,
  });

  await card(page, 'Work').click();
  await drawnMap(page);
  await dragBy(marker(page, 'pin'), 60, 0);
  await expect(text(page, 'These routes move with it: To work')).toBeVisible();
  await button(page, 'Delete place').click();
  await expect(sheet(page)).toContainText('are deleted with it: To work');
  await button(page, 'Delete place and routes').click();
  await expect(byTestId(page, 'place-card')).toHaveCount(2);
  await tab(page, 'Routes').click();
  await expect(text(page, 'No saved routes yet')).toBeVisible();
});

test('the picker lists saved, recent and found places, without location and offline', async ({
  server,
  open,
}) => {
  const me = await signUp(server);
  await savePlace(me, {
    ...northOf(MAADI, 900),
    label: 'Office',
    address: 'المعادي',
  });
  const page = await open(me, { permissions: [] });
  const suggestions = page.getByTestId('suggestion');
  await button(page, 'From → To').click();

  await placeField(page, 'From').click();
  await button(page, 'Current location').click();
  await expect(text(page, 'Location is off for this app.')).toBeVisible();
  await button(page, 'Choose on map').click();
  await longPress(page);
  await button(page, 'Use this point').click();
  await expect(marker(page, 'from')).toBeVisible();
  await pickPlace(page, 'From', 'Nasr City');

  await placeField(page, 'To').click();
  await expect(suggestions).toHaveCount(3);
  await expect(suggestions.nth(0)).toContainText('Office');
  await expect(suggestions.nth(1)).toContainText('Nasr City');
  await picker(page).getByRole('textbox').fill('المعادى');
  await expect(suggestions.nth(1)).toContainText('Maadi');
  await expect(suggestions.nth(0)).toContainText('Office');

  await page.context().setOffline(true);
  await picker(page).getByRole('textbox').fill('');
  await button(page, 'Clear').click();
  await expect(suggestions).toHaveCount(1);
  await choosePlace(page, 'offi');
  await expect(placeField(page, 'To')).toContainText('Office');

  await button(page, 'Back').click();
  await tab(page, 'Saved').click();
  await expect(button(page, 'Add a place')).toBeDisabled();
  await card(page, 'Office').click();
  await expect(field(page, 'Name')).toHaveValue('Office');
  await expect(field(page, 'Name')).not.toBeEditable();
  await expect(button(page, 'Save place')).toBeDisabled();
});
