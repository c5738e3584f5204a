import { fireEvent, render, screen, act } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import appConfig from '../app.config';
import { App } from '../src/App';
import { InviteCard } from '../src/components/trust/invite-card';
import { exportAccount, leaveThisPhone } from '../src/services/account-service';
import { i18n } from '../src/services/i18n';
import { phoneLinkTo } from '../src/services/invites';
import { saveSession } from '../src/services/saved-session';
import { server } from './support/fake-server';
import { MONA, NOW } from './support/rides';

const CODE = '048210937556';
const mockLinks = { first: null, listeners: new Set() };
const mockFiles = new Map();

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinks.first,
  clearInitialURL: () => (mockLinks.first = null),
  addEventListener(_, listener) {
    mockLinks.listeners.add(listener);
    return { remove: () => mockLinks.listeners.delete(listener) };
  },
}));
jest.mock('../src/components/map/route-map', () => ({ RouteMap: () => null }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.exists = mockFiles.has(this.uri);
    }
    create = () => mockFiles.set(this.uri, '');
    write = async (text) => mockFiles.set(this.uri, text);
    delete = () => mockFiles.delete(this.uri);
  },
}));
jest.mock('../src/services/backend', () =>
  jest.requireActual('./support/fake-server'),
);

jest.useFakeTimers({ now: NOW });

it('opens the join screen for a link, after signing in or while open', async () => {
  expect(phoneLinkTo(CODE)).toBe(`${appConfig.scheme}://join#${CODE}`);
  server.replies['/circles/look-up'] = { name: 'Work', memberCount: 3 };
  mockLinks.first = phoneLinkTo(CODE);
  await render(<App />);
  expect(
    await screen.findByText(/You are invited to a circle/),
  ).toBeOnTheScreen();
  expect(mockLinks.first).toBeNull();

  await act(() => saveSession('a token', MONA));
  expect(await screen.findByText('Work')).toBeOnTheScreen();

  // With no answer from the server, the form stays and shows the code that it was given.
  server.replies = {};
  await act(async () => {
    for (const listener of mockLinks.listeners)
      listener({ url: phoneLinkTo('111122223333') });
  });
  expect(await screen.findByDisplayValue('111122223333')).toBeOnTheScreen();
});

it('shares an invite with a web link on its own line, in Arabic too', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await i18n.changeLanguage('ar');
  await render(<InviteCard name="B12" inviteCode={CODE} />);
  await fireEvent.press(screen.getByText('مشاركة الدعوة'));
  expect(share.mock.calls[0][0].message.split('\n').at(-1)).toBe(
    `http://localhost:3000/app/join#${CODE}`,
  );
});

it('hands the data export to the share sheet, and wipes its file on signing out', async () => {
  server.replies['/me/export'] = { profile: MONA };
  await exportAccount();
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([JSON.parse(mockFiles.get(uri)), mimeType]).toEqual([
    { profile: MONA },
    'application/json',
  ]);
  await leaveThisPhone();
  expect(mockFiles.size).toBe(0);
});
