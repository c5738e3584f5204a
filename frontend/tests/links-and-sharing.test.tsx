import { fireEvent, render, screen, act } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import appConfig from '../app.config';
import { App } from '../src/App';
import { exportAccount, leaveThisPhone } from '../src/services/account-service';
import { phoneLinkTo } from '../src/services/invites';
import { saveSession } from '../src/services/saved-session';

const CODE = '048210937556';
const USER = {
  id: 'mona',
  displayName: 'Mona',
  gender: 'female',
  language: 'en',
  theme: 'system',
  tripsCompleted: 0,
};
const CIRCLE = {
  id: 'b12',
  name: 'B12',
  memberCount: 3,
  ownerId: 'mona',
  inviteCode: CODE,
};
const mockLinks = { first: null, listeners: new Set() };
const mockFiles = new Map();
const mockReplies = {
  '/me': () => USER,
  '/me/export': () => ({ profile: USER }),
  '/clock': () => new Promise(() => {}),
  '/circles': () => ({ items: [CIRCLE] }),
  '/circles/look-up': ({ inviteCode }) => ({
    ...CIRCLE,
    name: `Circle ${inviteCode}`,
  }),
  '/circles/join': () => CIRCLE,
};

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinks.first,
  clearInitialURL: () => (mockLinks.first = null),
  addEventListener(_, listener) {
    mockLinks.listeners.add(listener);
    return { remove: () => mockLinks.listeners.delete(listener) };
  },
}));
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
jest.mock('../src/services/http-client', () => ({
  createHttpClient:
    () =>
    async ({ path, body }) =>
      mockReplies[path]?.(body) ?? { items: [] },
}));
jest.mock('../src/services/socket-realtime', () => ({
  createSocketRealtime: () => new Proxy({}, { get: () => () => () => {} }),
}));

it('opens the join screen for a link, after signing in or while open, and shares one', async () => {
  expect(phoneLinkTo(CODE)).toBe(`${appConfig.scheme}://join#${CODE}`);
  mockLinks.first = phoneLinkTo(CODE);
  await render(<App />);
  expect(
    await screen.findByText(/You are invited to a circle/),
  ).toBeOnTheScreen();
  expect(mockLinks.first).toBeNull();

  await act(() => saveSession('a token', USER));
  expect(await screen.findByText(`Circle ${CODE}`)).toBeOnTheScreen();
  await act(async () => {
    for (const listener of mockLinks.listeners)
      listener({ url: phoneLinkTo('111122223333') });
  });
  expect(await screen.findByText('Circle 111122223333')).toBeOnTheScreen();

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await fireEvent.press(screen.getByRole('button', { name: 'Join' }));
  await fireEvent.press(
    await screen.findByRole('button', { name: 'Share invite' }),
  );
  expect(share.mock.calls[0][0].message).toMatch(
    new RegExp(`\nhttp://\\S+/app/join#${CODE}$`),
  );
});

it('hands the data export to the share sheet, and wipes its file on signing out', async () => {
  await exportAccount();
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([JSON.parse(mockFiles.get(uri)), mimeType]).toEqual([
    { profile: USER },
    'application/json',
  ]);
  await leaveThisPhone();
  expect(mockFiles.size).toBe(0);
});
