import {
  button,
  byTestId,
  CAR,
  expect,
  field,
  sheet,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
  toast,
} from './support/app.ts';
import {
  fillCar,
  loseReply,
  openAsDriver,
  openVehicles,
  publishCommute,
  startOffer,
} from './support/commutes.ts';
import { placeField } from './support/places.ts';
import { i18n } from '../frontend/src/services/i18n.ts';

const FUEL = 'Total fuel cost (EGP)';
const upcoming = async (driver) =>
  (await driver.ok.get('/trips', { scope: 'upcoming' })).items;

test('acceptance 2: a one-off trip shows under Upcoming with a share of 120 EGP, and can be edited', async ({
  open,
  server,
}) => {
  const driver = await signUpDriver(server);
  const page = await openAsDriver(open, driver);
  await startOffer(page);
  await expect(field(page, 'Seats to offer')).toHaveValue('3');
  await field(page, FUEL).fill('١٢٠');
  await expect(
    text(page, '60 EGP with one rider, and 30 EGP when the car is full'),
  ).toBeVisible();
  await button(page, 'Publish trip').click();

  await expect(tab(page, 'Upcoming')).toHaveAttribute('aria-selected', 'true');
  const card = byTestId(page, 'trip-card');
  await expect(card).toContainText('120 EGP');
  await expect(card).toContainText('0 of 3 seats taken');
  const [trip] = await upcoming(driver);
  expect(trip.departAt).toBe('2027-01-10T05:30:00.000Z');

  const rider = await signUp(server);
  await driver.seat(rider, trip);
  await card.click();
  await button(page, /^Edit/).click();
  await field(page, 'Departure time').fill('08:15');
  await field(page, FUEL).fill('200');
  await button(page, 'Save changes').click();
  await expect(toast(page)).toContainText('The cost cannot rise');
  await field(page, FUEL).fill('100');
  await button(page, 'Save changes').click();
  await expect(toast(page)).toContainText('Trip saved');
  expect(await upcoming(driver)).toMatchObject([
    { localTime: '08:15', costShare: 50 },
  ]);
  expect((await rider.notices())[0]).toMatchObject({
    kind: 'trip_changed',
    changes: ['time'],
  });
});

test('acceptance 3: five seats in a four-seat car are refused beside the field', async ({
  open,
  server,
}) => {
  const driver = await signUpDriver(server);
  const page = await openAsDriver(open, driver);
  await startOffer(page);
  await field(page, FUEL).fill('120');
  await field(page, 'Seats to offer').fill('5');
  await button(page, 'Publish trip').click();
  await expect(text(page, 'This car’s seats number only 4.')).toBeVisible();

  await field(page, 'Seats to offer').fill('4');
  await field(page, 'Departure time').fill('05:00');
  await button(page, 'Publish trip').click();
  await expect(text(page, 'Choose a time in the future.')).toBeVisible();
  expect(await upcoming(driver)).toEqual([]);

  await button(page, 'Back').click();
  await button(sheet(page), 'Not now').click();
  await expect(field(page, FUEL)).toHaveValue('120');
});

test('a driver with no car adds one without losing the form, and a lost reply publishes once', async ({
  open,
  server,
}) => {
  const driver = await signUp(server);
  const page = await openAsDriver(open, driver);
  await startOffer(page);
  await field(page, FUEL).fill('90');
  await button(page, 'Add a car').click();
  await fillCar(page, '77');
  await button(page, 'Arabic letters').click();
  await button(page, 'س').click();
  await button(page, 'هـ').click();
  await expect(field(page, 'Plate')).toHaveValue('س هـ 77');
  await button(page, 'Save car').click();

  await expect(page.getByRole('radio', { name: 'Nissan Sunny' })).toBeChecked();
  await expect(field(page, 'Seats to offer')).toHaveValue('4');
  await expect(field(page, FUEL)).toHaveValue('90');
  await expect(placeField(page, 'To')).toContainText('Smart Village');

  await page.context().setOffline(true);
  await expect(button(page, 'Publish trip')).toBeDisabled();
  await page.context().setOffline(false);
  await loseReply(page, '/trips');
  await button(page, 'Publish trip').click();
  await button(toast(page), 'Retry').click();
  await expect(byTestId(page, 'trip-card')).toHaveCount(1);
  expect(await upcoming(driver)).toMatchObject([
    { seats: 4, vehicle: { plateLetters: 'سه' } },
  ]);
});

test('acceptance 8: either kind of digit is saved as 1234 and shown in Arabic, and 12a is rejected', async ({
  open,
  server,
}) => {
  const t = i18n.getFixedT('ar');
  const driver = await signUp(server, { language: 'ar' });
  const page = await open(driver, { language: 'ar' });
  await openVehicles(page, t);
  const plate = field(page, t('vehicles.plate'));
  const save = button(page, t('vehicles.save'));

  await button(page, t('vehicles.add')).click();
  await fillCar(page, 'بطص١٢٣٤', t);
  await expect(plate).toHaveValue('ب ط ص ١٢٣٤');
  await save.click();
  await expect(byTestId(page, 'vehicle-card')).toHaveCount(1);

  await button(page, t('vehicles.add')).click();
  await fillCar(page, 'سعد12a', t);
  await expect(text(page, t('problems.plate_character'))).toBeVisible();
  await save.click();
  await plate.press('End');
  await plate.press('Backspace');
  await plate.pressSequentially('34');
  await expect(plate).toHaveValue('س ع د ١٢٣٤');
  await save.click();

  await expect(byTestId(page, 'vehicle-card')).toContainText(['١٢٣٤', '١٢٣٤']);
  const { items } = await driver.ok.get('/vehicles');
  expect(items.map(({ plateDigits }) => plateDigits)).toEqual(['1234', '1234']);
});

test('a car is edited, deleted, and replaced first if it has trips ahead', async ({
  open,
  server,
}) => {
  const { driver, rider, trips } = await publishCommute(server);
  await driver.seat(rider, (await trips())[1]);
  await driver.ok.post('/vehicles', { ...CAR, make: 'Fiat', model: '128' });
  const page = await open(driver);
  await openVehicles(page);

  await button(page, 'Edit Fiat 128').click();
  await field(page, 'Model').fill('Tipo');
  await button(page, 'Save car').click();
  await button(page, 'Delete Fiat Tipo').click();
  await button(sheet(page), 'Delete').click();
  await expect(byTestId(page, 'vehicle-card')).toHaveCount(1);

  await button(page, 'Delete Hyundai Elantra').click();
  await button(sheet(page), 'Delete').click();
  await expect(text(page, 'it needs replacing')).toBeVisible();
  await button(page, 'Add a car').click();
  await fillCar(page, 'قن58');
  await button(page, 'Save car').click();
  await button(page, 'Replace and delete').click();

  await expect(byTestId(page, 'vehicle-card')).toHaveText([/Nissan Sunny/]);
  expect(new Set((await trips()).map(({ vehicle }) => vehicle.model))).toEqual(
    new Set(['Sunny']),
  );
});
