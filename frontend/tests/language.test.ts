// A phone as React Native and expo-localization make it: `forceRTL` is stored, and `isRTL` is read once at each start.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);

const phone = {
  reset: (language, overrides = {}) =>
    Object.assign(phone, {
      language,
      allowsRtl: true,
      forcesRtl: false,
      /** A build with `supportsRTL: false`. */
      neverMirrors: false,
      reloads: 0,
      ...overrides,
    }),
};

const SESSION = { token: 'a token', user: { id: 'mona', displayName: 'Mona' } };

/** Starts the app's code afresh, and again for as long as it asks for a reload. */
async function start() {
  jest.resetModules();
  // Only storage outlives a reload.
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-secure-store', () => SecureStore);
  jest.doMock('expo-localization', () => ({
    getLocales: () => [{ languageCode: phone.language }],
  }));
  let wantsReload = false;
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    reloadAppAsync: async () => {
      wantsReload = true;
      if (++phone.reloads > 5) throw new Error('The app reloads in a loop');
    },
  }));
  const { allowsRtl, forcesRtl, language, neverMirrors } = phone;
  const isRTL =
    !neverMirrors && (forcesRtl || (allowsRtl && language === 'ar'));
  Object.assign(jest.requireActual('react-native').I18nManager, {
    isRTL,
    allowRTL: (value) => (phone.allowsRtl = value),
    forceRTL: (value) => (phone.forcesRtl = value),
  });

  await jest.requireActual('../src/services/start-app').startApp();
  const app = {
    isRTL,
    session: jest
      .requireActual('../src/stores/session.store')
      .useSession.getState(),
    title: jest
      .requireActual('../src/services/i18n')
      .i18n.t('common.tabs.Settings'),
    signIn: () =>
      jest
        .requireActual('../src/services/saved-session')
        .saveSession(SESSION.token, SESSION.user),
    async switchTo(chosen) {
      await jest
        .requireActual('../src/services/language-service')
        .switchLanguage(chosen);
      return wantsReload ? start() : app;
    },
  };
  return wantsReload ? start() : app;
}

jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

it('flips the direction with one reload each way, and keeps the session', async () => {
  phone.reset('en');
  const english = await start();
  await english.signIn();
  const arabic = await english.switchTo('ar');
  expect(arabic).toMatchObject({
    isRTL: true,
    title: 'الإعدادات',
    session: SESSION,
  });
  expect(phone.reloads).toBe(1);

  const back = await (await arabic.switchTo('ar')).switchTo('en');
  expect(back).toMatchObject({
    isRTL: false,
    title: 'Settings',
    session: SESSION,
  });
  expect((await back.switchTo('ar')).isRTL).toBe(true);
  expect(phone.reloads).toBe(3);
});

it('starts mirrored on a phone set to Arabic, and unmirrors for English', async () => {
  phone.reset('ar');
  const arabic = await start();
  expect([arabic.isRTL, phone.reloads]).toEqual([true, 0]);
  await arabic.switchTo('en');
  expect(await start()).toMatchObject({ isRTL: false, title: 'Settings' });
  expect(phone.reloads).toBe(1);
});

it('reloads only once on a build that never mirrors', async () => {
  phone.reset('en', { neverMirrors: true });
  await (await start()).switchTo('ar');
  expect(await start()).toMatchObject({ isRTL: false, title: 'الإعدادات' });
  expect(phone.reloads).toBe(1);
});
