import { screen } from '@testing-library/react-native';
import { refund } from '../../../../test/support/refunds';
import { cashSale } from '../../../../test/support/sales';
import { asReseller } from '../../../../test/support/topups';
import { openApp, phone, shop, world } from '../../../test/app';
import { openPos, ringUpAmount, takeCash } from '../../../test/pos';
import { eventually, goBack, press, see, seeLabel } from '../../../test/user';
// Compiling the chart's libraries is slow on a cold cache. Here it counts against no test's time limit.
import './IncomeChart';

function payOn(paidAt: string, amount: number) {
  return world.gateway.sendNotice(shop.notice({ paidAt, amount }));
}

async function openReports() {
  await openApp();
  await press('Reports');
  await see('By method');
}

/** Makes the next download deliver 12 KB and then fall silent. */
function stallDownload() {
  const download = { wasAborted: false };
  phone.downloadFile = ({ onProgress, signal }) => {
    signal.addEventListener('abort', () => (download.wasAborted = true));
    onProgress(12_000);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
  return download;
}

beforeEach(async () => {
  await payOn('2025-03-13T12:00:00+07:00', 100_000);
  await payOn('2025-03-14T09:00:00+07:00', 50_000);
});

test('the chart draws gross and net to one scale', async () => {
  await openReports();

  const drawnPaths = () =>
    screen.UNSAFE_root.findAll((element) => element.type === 'skPath' && element.props.style === 'fill');
  await eventually(() => expect(drawnPaths().length).toBe(2));
  const [gross, net] = drawnPaths().map(({ props }) => props.path.computeTightBounds().height);
  expect(net / gross).toBeCloseTo(0.997, 4);
});

test("stepping back shows an earlier day's exact figures", async () => {
  await openReports();

  await press('Earlier');

  expect(await see('Thursday, 13 Mar 2025')).toBeVisible();
  expect(screen.getByRole('summary', { name: 'Net' })).toHaveTextContent(/Rp99\.700/);
});

test("Monthly sums up the month's days, even offline", async () => {
  await openReports();
  phone.network.turnOff();

  await press('Monthly', 'radio');

  expect(await see('March 2025')).toBeVisible();
  expect(screen.getByRole('summary', { name: 'Gross' })).toHaveTextContent(/Rp150\.000/);
});

test('a range with no income says so, in place of the chart', async () => {
  await openReports();

  await press('Dates');
  await press('Last month', 'radio');

  expect(await see('No income for these dates and filters.')).toBeVisible();
  expect(screen.getByLabelText('Net income: Rp0')).toBeVisible();
});

test('a cash sale shows under its method and among the best sellers', async () => {
  await shop.owner.post('/sales', cashSale(world));

  await openReports();

  expect(screen.getByRole('summary', { name: 'Cash' })).toHaveTextContent(/Rp18\.000/);
  expect(await see('2 sold')).toBeVisible();
});

test("a top-up's cost and profit are totalled apart from income", async () => {
  await (await asReseller(shop)).buy();

  await openReports();

  expect(screen.getByLabelText('Top-up cost: Rp10.200')).toBeVisible();
  expect(screen.getByText('Rp1.800')).toBeVisible();
  expect(screen.getByLabelText('Net income: Rp149.550')).toBeVisible();
});

test('opened from the list, it keeps the filter', async () => {
  await openApp();
  await press('Transactions');
  await press('Dates');
  await press('Today', 'radio');

  await press('Reports');

  expect(await seeLabel('Net income: Rp49.850')).toBeVisible();
});

test('it says that an unsynced sale is left out', async () => {
  await openReports();
  goBack();
  phone.network.turnOff();
  await openPos();
  await ringUpAmount(40_000);
  await takeCash();
  await press('Next sale');
  await press(/^Home/);

  await press('Reports');

  expect(await see(/hasn't synced yet aren't counted/)).toBeVisible();
});

test('a refund is shown apart, with the income after it', async () => {
  const [, latest] = await shop.transactions();
  await refund(await asReseller(shop), latest.id);

  await openReports();

  expect(screen.getByLabelText('Net income: Rp149.550')).toBeVisible();
  expect(screen.getByLabelText('Net after refunds: Rp99.550')).toBeVisible();
});

describe('Export CSV', () => {
  test('shares a file that obeys the filter', async () => {
    await openReports();
    await press('Dates');
    await press('Today', 'radio');

    await press('Export CSV');

    await eventually(() =>
      expect(phone.sharedCsvs).toMatchObject([{ fileName: 'transactions_2025-03-14_2025-03-14.csv' }]),
    );
    expect(phone.sharedCsvs[0].text).toContain(',50000,');
    expect(phone.sharedCsvs[0].text).not.toContain(',100000,');
  });

  test('says so when the phone is offline', async () => {
    await openReports();
    phone.network.turnOff();

    await press('Export CSV');

    expect(await see("You're offline")).toBeVisible();
  });

  test('shows its progress', async () => {
    stallDownload();
    await openReports();

    await press('Export CSV');

    expect(await see('Exporting: 12 KB so far')).toBeVisible();
  });

  test('can be cancelled, with no complaint', async () => {
    stallDownload();
    await openReports();
    await press('Export CSV');

    await press('Cancel');

    expect(await see('Export CSV')).toBeVisible();
    expect(screen.queryByText(/cut off/)).not.toBeOnTheScreen();
  });

  test('stops when Reports is left', async () => {
    const download = stallDownload();
    await openReports();
    await press('Export CSV');
    await see(/12 KB/);

    goBack();

    await eventually(() => expect(download.wasAborted).toBe(true));
  });

  test('shares nothing when the download stalls', async () => {
    stallDownload();
    await openReports();
    await press('Export CSV');
    await see(/12 KB/);

    phone.clock.advanceSeconds(30);

    expect(await see(/The export was cut off/)).toBeVisible();
    expect(phone.sharedCsvs).toEqual([]);
  });
});
