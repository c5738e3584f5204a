import { fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Networking from 'react-native/Libraries/Network/RCTNetworking';
import { PhotoPicker } from '../src/components/profile/photo-picker';
import '../src/services/i18n';
import { uploadPhoto } from '../src/services/profile-service';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: () => ({ remove() {} }), sendRequest: jest.fn() },
}));
// The build that Metro picks, over React Native's own networking classes.
jest.mock('axios', () => {
  for (const name of ['FormData', 'XMLHttpRequest']) {
    const path = `react-native/Libraries/Network/${name}`;
    globalThis[name] = jest.requireActual(path).default;
  }
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

jest.useFakeTimers();

it('hands a picked photo to the phone as a multipart file, and a cancelled pick as nothing', async () => {
  const uri = 'file:///cache/picked.jpg';
  launchImageLibraryAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [{ uri, mimeType: 'image/jpeg' }] });
  await render(
    <PhotoPicker
      person={{ displayName: 'Mona' }}
      onPick={(photo) => void uploadPhoto(photo)}
    />,
  );
  for (const sent of [0, 1]) {
    await fireEvent.press(screen.getByText('Add a photo (optional)'));
    await jest.advanceTimersByTimeAsync(10);
    expect(Networking.sendRequest).toHaveBeenCalledTimes(sent);
  }

  const [method, , url, headers, body] = Networking.sendRequest.mock.lastCall;
  expect([method, url]).toEqual(['PUT', 'http://localhost:3000/me/photo']);
  // The phone writes the type, with its boundary. Android refuses axios's default.
  expect(headers).not.toHaveProperty('content-type');
  expect(body.getParts()).toMatchObject([
    { fieldName: 'photo', uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
});
