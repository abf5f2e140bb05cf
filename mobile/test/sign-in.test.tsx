import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { launchApp, openApp, patiently, press, seedTablet } from './support/app';

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const permission = [{ granted: true }, async () => ({ granted: true })];
  return { CameraView: View, useCameraPermissions: () => permission };
});

test("scanning the setup code fills in the server's address", async () => {
  const data = { networkUrl: null, https: null, overOwnHttps: false };
  const server = jest.replaceProperty(axios.defaults, 'adapter', async (config) => ({
    status: 200,
    data,
    config,
  }));
  launchApp();
  await press('Scan setup code');
  await screen.findByText('Scan the setup code', {}, patiently);
  const [camera] = screen.UNSAFE_root.findAll(({ props }) => props.onBarcodeScanned);
  fireEvent(camera, 'barcodeScanned', { data: 'http://192.168.1.20:8080/setup' });
  expect(await screen.findByDisplayValue('http://192.168.1.20:8080', {}, patiently)).toBeTruthy();
  server.restore();
});

test('a fresh tablet asks for the server, and refuses plain HTTP outside the shop', async () => {
  launchApp();
  fireEvent.changeText(
    await screen.findByLabelText('Server address', {}, patiently),
    'http://shop.example.com',
  );
  await press('Sign in');
  expect(await screen.findByText('Use https:// for a server outside your own network.')).toBeTruthy();
  expect(screen.getByText('Enter an e-mail address.')).toBeTruthy();

  await press('Create business');
  expect(await screen.findByLabelText('Business name')).toBeTruthy();
});

test('a signed-in tablet unlocks offline and locks again', async () => {
  await seedTablet();
  await openApp('/menu');
  expect(await screen.findByText(/Offline · 1 pending/, {}, patiently)).toBeTruthy();
  await press('Switch user');
  expect(await screen.findByText('The till is locked.')).toBeTruthy();
});
