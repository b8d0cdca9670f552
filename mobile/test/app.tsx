import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Client } from '../../test/support/client';
import type { Shop } from '../../test/support/shop';
import type { World } from '../../test/support/world';
import { storedStreamCursor } from '../src/api/streamCursor';
import { App } from '../src/App';
import { readValue } from '../src/offline/storedValues';
import { findNone, noteRedraw } from './search';
import { TestPhone } from './TestPhone';
import { eventually, see } from './user';

/** From environment.mjs. */
declare function startWorld(): Promise<World>;

const SMALL_PHONE = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};

const SPINNER = /^(Updating|Memperbarui)$/;

// Each test of a file that imports these gets a new server, an active shop on it, and a phone with nothing stored.
export let world: World;
export let shop: Shop;
export let phone: TestPhone;

beforeEach(async () => {
  world = await startWorld();
  [shop, phone] = await Promise.all([world.openShop(), TestPhone.connectTo(world.url)]);
});

afterEach(async () => {
  phone.network.stop();
  await world.stop();
});

/** Starts the app with whatever the phone has stored. */
export function renderApp() {
  render(
    <SafeAreaProvider initialMetrics={SMALL_PHONE}>
      <Profiler id="app" onRender={noteRedraw}>
        <App device={phone} />
      </Profiler>
    </SafeAreaProvider>,
  );
}

export function restartApp() {
  screen.unmount();
  renderApp();
}

/** Starts the app signed in, and waits until Home is up to date and the stream is live. */
export async function openApp(member: Client & { token: string } = shop.owner) {
  const account = await member.get('/auth/account');
  await phone.keychain.write('session', JSON.stringify({ ...account.body, token: member.token }));
  renderApp();
  await untilLive();
}

/** Waits for a new session's stream to open, and for the refresh that follows. */
export async function untilLive() {
  await eventually(async () => expect(await readValue(phone.database, storedStreamCursor)).not.toBeNull());
  await see(/^\d+ transa/);
  await findNone("Home's spinner", (top) => top.queryAllByLabelText(SPINNER, { includeHiddenElements: true }));
}

/** Moves the phone's clock and the server's, and runs the server's due work. */
export async function advanceMinutes(minutes: number) {
  // The phone takes the jump for a silence and drops its socket. The last second is its wait to reconnect.
  phone.clock.advanceSeconds(minutes * 60 - 1);
  await world.advanceMinutes(minutes);
  phone.clock.advanceSeconds(1);
}
