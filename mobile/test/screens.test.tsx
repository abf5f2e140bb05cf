import { readdirSync } from 'node:fs';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { queryClient } from '@/lib/query-client';
import { furnish, routesIn } from '../../e2e/support/routes';
import { launchApp, openApp, patiently, press, seedTablet } from './support/app';
import { collapsedControls, measureControls } from './support/layout';
import { applyNativeStyles, PHONE, resizeTo, TABLET } from './support/native-styles';

/** It lists what the server knows, and this tablet is offline. */
const NEEDS_SERVER = '/settings/tablets';

const shopRoutes = routesIn('app');

beforeEach(applyNativeStyles);

const loaded = () =>
  waitFor(() => {
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  }, patiently);

/** What is wrong with each route, on a phone and on a tablet. */
async function faultsOf(routes, addressOf = (route) => route) {
  const faults = [];
  const sizes = [PHONE, TABLET];
  await resizeTo(sizes[0]);
  for (const route of routes) {
    await act(async () => router.replace(addressOf(route)));
    for (const size of sizes) {
      if (size !== sizes[0]) await resizeTo(size);
      await loaded();
      const note = (fault) => faults.push(`${route} at ${size.width}: ${fault}`);
      const failed = screen.queryAllByText(/^(Could not open this|Not found|No such page)$/).length > 0;
      if (failed !== (route === NEEDS_SERVER))
        note(failed ? 'it failed to open' : 'it opened with no server');
      if (screen.queryAllByRole('heading').length === 0) note('it has no title');
      for (const { name, width, height } of await collapsedControls())
        note(`"${name}" is ${width} by ${height}`);
    }
    // The next route starts at this size, which saves drawing the app once more.
    sizes.reverse();
  }
  return faults;
}

test(
  'every screen shows its data, and gives each control and list a size',
  async () => {
    const addressOf = await furnish({ owner: await seedTablet() });
    await openApp('/checkout');
    await press(/^Green tea/);
    expect(await faultsOf(shopRoutes, addressOf)).toEqual([]);
  },
  shopRoutes.length * patiently.timeout,
);

test('so does every screen of a tablet that is signed out', async () => {
  launchApp();
  await screen.findByLabelText('Server address', {}, patiently);
  const files = readdirSync('app/(auth)').filter((file) => file !== '_layout.tsx');
  expect(await faultsOf(files.map((file) => `/${file.replace('.tsx', '')}`))).toEqual([]);
});

test('the layout follows the app’s classes, and finds a list that only a browser would show', async () => {
  render(
    <View>
      <Pressable aria-label="Pay" className="h-12 self-start px-4 md:px-6" />
      <View>
        <ScrollView className="flex-1">
          <Text>Milk</Text>
        </ScrollView>
      </View>
    </View>,
  );
  await resizeTo(TABLET);
  expect(await measureControls()).toContainEqual({ name: 'Pay', width: 48, height: 48 });
  await resizeTo(PHONE);
  expect(await measureControls()).toContainEqual({ name: 'Pay', width: 32, height: 48 });
  expect(await collapsedControls()).toEqual([{ name: 'List: Milk', width: 360, height: 0 }]);
});
