import { endOf, routeBetween, startOf } from '@carpool/common';
import {
  HELIOPOLIS,
  northOf,
  saveCommute,
  savePlace,
  saveRoute,
} from '../../backend/test/support/places.ts';
import {
  button,
  byTestId,
  expect,
  MAADI,
  sheet,
  signUp,
  signUpDriver,
  SMART_VILLAGE,
  tab,
  text,
} from '../support/app.ts';
import { NAMED_ENDS } from '../support/commutes.ts';
import { drawnMap, longPress } from '../support/map.ts';
import {
  choosePlace,
  picker,
  pickPlace,
  placeField,
} from '../support/places.ts';
import { tour } from '../support/tour.ts';

const WORDS = {
  en: {
    name: 'Mona Adel',
    driver: 'Karim Fathy',
    labels: ['Home', 'Work', 'Heliopolis Club'],
    addresses: [
      'Road 9, Maadi',
      'Smart Village, Giza',
      'Merghany Street, Heliopolis',
    ],
    routes: ['Home → Work', 'Work → Home', 'Friday training at the club'],
    typed: 'Madinet',
    kiosk: 'The kiosk on Road 9',
  },
  ar: {
    name: 'منى عادل',
    driver: 'كريم فتحي',
    labels: ['البيت', 'الشغل', 'نادي هليوبوليس'],
    addresses: [
      'شارع ٩، المعادي',
      'القرية الذكية، الجيزة',
      'شارع الميرغني، مصر الجديدة',
    ],
    routes: ['البيت - الشغل', 'الشغل - البيت', 'تمرين الجمعة في النادي'],
    typed: 'مدينة',
    kiosk: 'الكشك اللي في شارع ٩',
  },
};

async function furnish(me, { labels, addresses, routes }, note) {
  const { home, work } = await saveCommute(
    me,
    { label: routes[0], alert: true },
    labels,
  );
  await me.ok.patch(`/places/${home.id}`, { address: addresses[0] });
  await me.ok.patch(`/places/${work.id}`, { address: addresses[1], note });
  await savePlace(me, { label: labels[2], address: addresses[2] });
  await saveRoute(me, {
    label: routes[1],
    from: SMART_VILLAGE,
    to: MAADI,
    usualTime: '17:00',
  });
  await saveRoute(me, { label: routes[2], to: HELIOPOLIS, weekdays: [5] });
}

tour(
  'a new user’s Home, Saved and search',
  async ({ server, open, t, stop, language }) => {
    const words = WORDS[language];
    const me = await signUp(server, { displayName: words.name });
    const page = await open(me);
    await expect(button(page, t('places.add.home'))).toBeVisible();
    await stop(page, 'home-empty');

    await button(page, t('home.fromTo')).click();
    await drawnMap(page);
    await stop(page, 'search-start');
    await page.route('**/geo/reverse*', () => {}, { times: 2 });
    await longPress(page, { x: 220, y: 380 });
    await longPress(page);
    await expect(text(page, t('search.findingAddress'))).toBeVisible();
    await stop(page, 'search-pins-waiting');
    await button(page, t('common.back')).click();
    await button(page, t('home.fromTo')).click();
    await placeField(page, t('places.from')).click();
    await picker(page).getByRole('textbox').fill('xyzzy plugh');
    await expect(text(page, t('places.picker.none'))).toBeVisible();
    await stop(page, 'picker-empty');
    await button(page, t('places.picker.onMap')).click();
    await longPress(page);
    await expect(button(page, t('places.picker.usePoint'))).toBeEnabled();
    await stop(page, 'picker-map');
    await button(page, t('places.picker.usePoint')).click();
    await placeField(page, t('places.to')).click();
    await choosePlace(page, words.typed, '');
    await expect(text(page, t('search.none'))).toBeVisible();
    await drawnMap(page);
    await stop(page, 'search-empty');
    await placeField(page, t('places.from')).click();
    await expect(text(page, t('places.picker.recent'))).toBeVisible();
    await stop(page, 'picker-recent');
    await byTestId(page, 'suggestion').first().click();
    await expect(page.getByRole('alert')).toBeVisible();
    await drawnMap(page);
    await stop(page, 'search-same-ends');
    await button(page, t('common.back')).click();

    await tab(page, t('common.tabs.Saved')).click();
    await stop(page, 'saved-places-empty');
    await tab(page, t('places.tabs.routes')).click();
    await stop(page, 'saved-routes-empty');
    await tab(page, t('places.tabs.places')).click();
    await button(page, t('places.add.home')).click();
    await drawnMap(page);
    await stop(page, 'place-new');
    await longPress(page);
    await button(page, t('places.place.save')).click();
    await tab(page, t('common.tabs.Home')).click();
    const driver = await signUpDriver(server, { displayName: words.driver });
    const timetable = {
      departTime: '07:30',
      weekdays: [0, 1, 2],
      endDate: '2027-03-01',
    };
    const { id } = await driver.ok.post('/schedules', {
      ...driver.offer,
      ...NAMED_ENDS,
      ...timetable,
    });
    await me.ok.post(`/schedules/${id}/standing-seats`, {
      seats: 1,
      weekdays: timetable.weekdays,
    });
    await page.reload();
    await expect(
      text(page, t('home.waitingFor', { name: words.driver })),
    ).toBeVisible();
    await stop(page, 'home-setting-up');
    await text(page, t('home.waitingFor', { name: words.driver })).click();
    await expect(button(page, t('tripDetail.cancelRequest'))).toBeVisible();
    await stop(page, 'standing-seat-waiting');
    await button(page, t('common.back')).click();
    await tab(page, t('common.tabs.MyTrips')).click();
    await expect(text(page, t('live.noTrips.askedHint'))).toBeVisible();
    await stop(page, 'my-trips-waiting');
    await tab(page, t('common.tabs.Saved')).click();
    await tab(page, t('places.tabs.routes')).click();
    await button(page, t('places.route.add')).click();
    await button(page, t('places.route.save')).click();
    await stop(page, 'route-new');

    await page.addInitScript(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await page.reload();
    await button(page, t('home.fromTo')).click();
    await expect(text(page, t('map.unavailable'))).toBeVisible();
    await expect(text(page, t('search.pressForStart'))).toHaveCount(0);
    await stop(page, 'map-unavailable');
  },
);

tour(
  'a commuter’s Home, Saved and search',
  async ({ server, open, t, stop, language }) => {
    const words = WORDS[language];
    const me = await signUpDriver(server, {
      displayName: words.name,
      gender: 'female',
    });
    const driver = await signUpDriver(server, { displayName: words.driver });
    const commute = routeBetween(
      { ...MAADI, address: words.addresses[0] },
      { ...SMART_VILLAGE, address: words.addresses[1] },
    );
    const first = await driver.publish(commute);
    await driver.publish({
      ...commute,
      departAt: '2027-01-10T07:45',
      fuelCost: 90,
    });
    await driver.seat(
      me,
      await driver.publish({ ...commute, departAt: '2027-01-11T07:30' }),
    );
    await me.ok.post('/circles/join', {
      inviteCode: (await driver.ok.post('/circles', { name: 'B12' }))
        .inviteCode,
    });
    await furnish(me, words, t('places.place.noteExample'));
    const page = await open(me);
    const back = () => button(page, t('common.back')).click();
    await expect(byTestId(page, 'route-tile').first()).toContainText(
      t('places.route.rides', { count: 2 }),
    );
    await stop(page, 'home');

    await byTestId(page, 'route-tile').first().click();
    await drawnMap(page);
    await stop(page, 'search-results');
    await button(
      page,
      t('places.route.savedAs', { label: words.routes[0] }),
    ).click();
    await button(page, t('places.route.findRides')).hover();
    await drawnMap(page);
    await stop(page, 'saved-route-passenger');
    await back();
    await placeField(page, t('places.to')).click();
    await stop(page, 'picker');
    await picker(page).getByRole('textbox').fill(words.typed);
    await expect(text(page, t('places.picker.results'))).toBeVisible();
    await stop(page, 'picker-results');
    await button(picker(page), t('common.back')).click();
    await button(page, /^±/).click();
    await expect(button(page, t('common.done'))).toBeInViewport({ ratio: 1 });
    await stop(page, 'search-when');
    await button(page, t('common.done')).click();
    await back();

    await me.ok.patch('/me', { circlesOnly: true });
    await driver.publish({
      ...routeBetween(endOf(commute), startOf(commute)),
      departAt: '2027-01-11T15:00',
    });
    await driver.seat(me, first);
    await expect(text(page, t('home.circlesOnly'))).toBeVisible();
    await expect(text(page, t('home.booked'))).toBeVisible();
    await stop(page, 'home-booked');
    await byTestId(page, 'route-tile').nth(1).click();
    await expect(
      button(page, new RegExp(t('search.firstRide', { when: '' }))),
    ).toBeVisible();
    await drawnMap(page);
    await stop(page, 'search-circles');
    await back();

    await me.publish({ ...commute, departAt: '2027-01-10T06:20' });
    await page.getByRole('radio').last().click();
    await page.reload();
    await expect(button(page, t('live.start'))).toBeVisible();
    await stop(page, 'home-driver');
    await byTestId(page, 'route-tile').last().click();
    await drawnMap(page);
    await stop(page, 'near-home');
    await back();
    const kiosk = { ...northOf(MAADI, 900), address: words.kiosk };
    await me.publish({
      ...routeBetween(kiosk, HELIOPOLIS),
      departAt: '2027-01-12T11:00',
    });
    await page.reload();
    await byTestId(page, 'route-tile').last().click();
    await expect(text(page, words.kiosk)).toContainText(
      t('places.nearHome.usual', { distance: '|' }).split('|')[0],
    );
    await drawnMap(page);
    await stop(page, 'near-home-usual');
    await back();
    await button(page, t('common.tabs.Saved')).click();
    await stop(page, 'saved-places');
    await byTestId(page, 'place-card').nth(1).click();
    await drawnMap(page);
    await stop(page, 'place-edit');
    await button(page, t('places.enlarge')).click();
    await button(page, t('places.picker.usePoint')).hover();
    await drawnMap(page);
    await stop(page, 'place-enlarged');
    await button(page, t('places.picker.usePoint')).click();
    await button(page, t('places.place.delete')).click();
    await sheet(page).hover();
    await stop(page, 'place-delete');
    await button(sheet(page), t('common.close')).click();
    await page.getByRole('radio', { name: t('places.kind.home') }).click();
    await stop(page, 'place-second-home');
    await page.getByRole('radio', { name: t('places.kind.work') }).click();
    await button(page, t('places.picker.search')).click();
    await choosePlace(page, words.labels[2]);
    await text(
      page,
      t('places.place.already', { label: words.labels[2] }),
    ).hover();
    await drawnMap(page);
    await stop(page, 'place-moved');
    await back();
    await button(page, t('common.discard')).hover();
    await stop(page, 'discard-question');
    await button(page, t('common.discard')).click();
    await button(page, t('places.place.reorder')).click();
    await stop(page, 'saved-places-order');
    await tab(page, t('places.tabs.routes')).click();
    await stop(page, 'saved-routes');
    await byTestId(page, 'route-card')
      .filter({ hasText: words.routes[2] })
      .click();
    await drawnMap(page);
    await stop(page, 'saved-route');
    await button(page, t('places.route.edit')).click();
    await stop(page, 'route-form');
    await pickPlace(page, t('places.to'), words.labels[1]);
    await expect(text(page, words.routes[0])).toBeVisible();
    await stop(page, 'route-twin');

    await back();
    await button(page, t('common.discard')).click();
    // Deleted on another phone, which this one learns when it reconnects.
    for (const { id } of (await me.ok.get('/routes')).items)
      await me.ok.delete(`/routes/${id}`);
    await page.context().setOffline(true);
    await expect(text(page, t('common.offline'))).toBeVisible();
    await page.context().setOffline(false);
    await expect(text(page, t('places.gone'))).toBeVisible();
    await stop(page, 'saved-gone');
  },
);
