import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, openApp, patiently, press, seedTablet } from './support/app';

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
