/* eslint-disable @typescript-eslint/no-require-imports -- The bundler leaves out the branch not taken. */
import type { Notifier } from './notifier';

export const notifier: Notifier =
  process.env.EXPO_PUBLIC_SERVICES === 'local'
    ? require('./local-notifier').createLocalNotifier()
    : require('./phone-notifier').createPhoneNotifier();
