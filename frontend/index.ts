import { registerRootComponent } from 'expo';
import { App } from './src/App';
import './src/services/background-tasks';
import { startCrashReports } from './src/services/crash-reports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
