import {
  button,
  byTestId,
  expect,
  field,
  sheet,
  signUp,
  signUpDriver,
  tab,
  test,
  text,
} from './support/app.ts';
import { pickPlace } from './support/places.ts';

async function pickCommute(page) {
  await pickPlace(page, 'من', 'المعادى', 'المعادي');
  await pickPlace(page, 'إلى', 'القريه الذكيه', 'القرية الذكية');
}

test('in Arabic, a driver publishes, a passenger finds and asks, and the driver accepts', async ({
  server,
  open,
}) => {
  const karim = await signUpDriver(server, {
    displayName: 'كريم',
    language: 'ar',
  });
  const mona = await signUp(server, { displayName: 'منى', language: 'ar' });
  const driver = await open(karim, { language: 'ar' });
  const passenger = await open(mona, { language: 'ar' });

  await driver.getByRole('radio', { name: 'سائق' }).click();
  await tab(driver, 'عرض رحلة').click();
  await pickCommute(driver);
  await field(driver, 'ميعاد التحرك').fill('07:30');
  await field(driver, 'إجمالي البنزين (ج.م)').fill('١٢٠');
  await button(driver, 'نشر الرحلة').click();
  await expect(text(driver, 'رحلتك اتنشرت')).toBeVisible();

  await tab(passenger, 'البحث عن رحلة').click();
  await pickCommute(passenger);
  await button(passenger, /^النهارده/).click();
  await field(passenger, 'الساعة').fill('07:15');
  await button(passenger, 'تم').click();
  const ride = byTestId(passenger, 'trip-card');
  await expect(ride).toHaveText([
    /٧:٣٠.*٦٠\sج\.م.*المعادي.*القرية الذكية.*كريم.*ذكر.*٣ مقاعد فاضية/,
  ]);
  await ride.click();
  await button(passenger, 'طلب مقعد').click();
  await button(sheet(passenger), 'إرسال الطلب').click();
  await expect(text(passenger, 'في انتظار الرد').last()).toBeVisible();

  await tab(driver, 'الطلبات').click();
  await button(driver, 'قبول طلب منى').click();
  await expect(text(passenger, /^مقبول$/).last()).toBeVisible();
  expect((await mona.ok.get('/trips')).items).toMatchObject([
    {
      fromAddress: 'المعادي، القاهرة',
      seatsTaken: 1,
      costShare: 60,
      myRequest: { status: 'accepted' },
    },
  ]);
});
