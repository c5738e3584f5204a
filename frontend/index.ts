import { registerRootComponent } from 'expo';
import { App } from './src/App';
import './src/services/background-tasks';

// A build with no DSN leaves Sentry out. On the web it is a chunk that the app doesn't wait for.
if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  import('./src/services/sentry')
    .then(({ startSentry }) => startSentry(dsn))
    .catch(console.warn);
}

registerRootComponent(App);
