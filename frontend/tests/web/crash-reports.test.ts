import * as Sentry from '@sentry/react-native';
import { startSentry } from '../../src/services/sentry';
import { startSentryMock } from '../support/sentry-mock';

it('reports an error, and an unhandled rejection that comes right after it', async () => {
  const mock = await startSentryMock();
  startSentry(mock.dsn);
  // Keeps the thrown error out of Jest's output.
  window.addEventListener('error', (event) => event.preventDefault());
  const button = document.createElement('button');
  button.addEventListener('click', () => {
    throw new Error('No road at 29.96012');
  });

  button.click();
  // jsdom tracks no promises, so this is the event that a browser would send.
  const reason = new Error('Code 482913 was refused');
  window.dispatchEvent(
    Object.assign(new Event('unhandledrejection'), { reason }),
  );

  await Sentry.getClient().flush(15_000);
  await mock.close();
  expect(mock.messages()).toEqual([
    'Code [number] was refused',
    'No road at [coordinate]',
  ]);
});
