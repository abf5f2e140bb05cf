import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { furnish, routesIn } from '../../e2e/support/routes';
import { openApp, patiently, seedTablet } from './support/app';

/** It lists what the server knows, and this tablet is offline. */
const NEEDS_SERVER = '/settings/tablets';

test('every screen renders with its data', async () => {
  const addressOf = await furnish({ owner: await seedTablet() });
  await openApp();
  for (const route of routesIn('app')) {
    await act(async () => router.replace(addressOf(route)));
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0), patiently);
    const failed = screen.queryAllByText(/^(Could not open this|Not found|No such page)$/).length > 0;
    expect({ route, failed, titled: screen.queryAllByRole('heading').length > 0 }).toEqual({
      route,
      failed: route === NEEDS_SERVER,
      titled: true,
    });
  }
});
