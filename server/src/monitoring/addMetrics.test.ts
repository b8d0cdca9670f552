import { expect } from 'vitest';
import { test } from '../../../test/support/serverTest';
import type { World } from '../../../test/support/world';

const metricsToken = 'a token that only Prometheus has';

async function startMeasured(world: World) {
  const { url } = await world.startServer({ settings: { ...world.settings, metricsToken } });
  const scrape = (token = metricsToken) => fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  return { url, scrape };
}

test("requests are counted by their route's pattern", async ({ world }) => {
  const { url, scrape } = await startMeasured(world);
  await fetch(`${url}/qr-orders/1`);
  await fetch(`${url}/qr-orders/2`);

  const text = await (await scrape()).text();

  expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/qr-orders/:id",status="401"} 2');
});

test('open cases and overdue polls show', async ({ world, shop }) => {
  const { scrape } = await startMeasured(world);
  await world.gateway.sendNotice(shop.notice({ nmid: 'ID1020000000999' }));
  await shop.createOrder(25_000);
  world.clock.advanceMinutes(60);

  const text = await (await scrape()).text();

  expect(text).toContain('qris_open_cases 1');
  expect(text).toMatch(/qris_follow_up_delay_seconds{kind="qrOrders"} 3\d{3}/);
});

test("a merchant's token doesn't open the metrics", async ({ world, shop }) => {
  const { scrape } = await startMeasured(world);

  expect((await scrape(shop.owner.token)).status).toBe(403);
});

test('without a token set, there are no metrics', async ({ world }) => {
  expect((await world.stranger.get('/metrics')).status).toBe(404);
});
