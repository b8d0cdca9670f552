import { screen, within } from '@testing-library/react-native';
import { openApp, shop, world } from '../../mobile/test/app';
import { press, see, untilGone } from '../../mobile/test/user';
import { cashSale } from '../support/sales';
// Compiling the chart's libraries is slow on a cold cache. Here it counts against no test's time limit.
import '../../mobile/src/features/reports/IncomeChart';

describe('Report totals', () => {
  beforeEach(async () => {
    await world.gateway.sendNotice(shop.notice({ amount: 77_000, paidAt: '2025-02-28T23:59:00+07:00' }));
    for (const amount of [50_000, 20_000, 10_000]) await shop.paySticker(amount);
    for (const discount of [2_000, 5_000]) await shop.owner.post('/sales', cashSale(world, { discount }));
    await openApp();
  });

  test("this month's list has the 3 QRIS and 2 cash sales, which sum to 113,000", async () => {
    await press('Transactions');
    await press('Dates');
    await press('This month', 'radio');

    await untilGone('Rp77.000');
    await see('Rp50.000');
    const amounts = screen
      .getAllByRole('button', { name: /^Rp/ })
      .map((row) => within(row).getByText(/^Rp/).props.children);
    expect(amounts.sort()).toEqual(['Rp10.000', 'Rp15.000', 'Rp18.000', 'Rp20.000', 'Rp50.000']);
  });

  test("this month's report totals the same 113,000", async () => {
    await press('Reports');

    expect(await screen.findByRole('summary', { name: /Gross income/ })).toHaveTextContent(
      /5 transactions.*Rp113\.000/,
    );
    expect(screen.getByLabelText('Fees: Rp240')).toBeVisible();
    expect(screen.getByLabelText('Net income: Rp112.760')).toBeVisible();
  });
});
