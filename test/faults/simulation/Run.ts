import assert from 'node:assert/strict';
import { chooseNumber } from '../../../dev/demo/chance';
import type { PlannedOutcome } from '../../../dev/fakes/OutcomePlan';
import type { StandInNotice } from '../../../dev/fakes/standInNotice';
import type { openShopWithAccount } from '../../support/withdrawals';
import type { World } from '../../support/world';
import { Model, type Order, type Row } from './Model';

/** `down` means that the call never arrives. */
export type Fault = PlannedOutcome | 'down';
const FAULTS: Fault[] = ['refuse', 'timeout', 'succeed_then_timeout', 'down'];
/** Things are picked from among the latest, so that several operations often meet on one. */
const RECENT = 6;

/** Money that has reached the acquirer. It has a row once it is credited. */
export type Payment = { notice: StandInNotice; order?: Order; row?: Row };
/** Money that has left the balance, and whose end the server doesn't know yet. */
export type Outgoing = {
  table: 'withdrawals' | 'refunds' | 'topups';
  id: string;
  reference: string;
  minutesOld: number;
  end: (status: Row['status']) => void;
};

/** One seed's shop, its model, and what is under way between them. */
export class Run {
  readonly model = new Model();
  readonly payments: Payment[] = [];
  readonly outgoing = new Set<Outgoing>();
  readonly counts: Record<string, number> = {};
  pinVerifier: string | null = null;
  private draws = 0;

  constructor(
    readonly world: World,
    readonly shop: Awaited<ReturnType<typeof openShopWithAccount>>,
    private readonly seed: number,
  ) {}

  between(least: number, most: number) {
    return least + chooseNumber(`draw ${this.draws++} of seed ${this.seed}`, most - least + 1);
  }

  oneIn(times: number) {
    return this.between(1, times) === 1;
  }

  pickRecent<Item>(items: Item[]) {
    return items.length === 0 ? undefined : items.at(-this.between(1, Math.min(items.length, RECENT)));
  }

  /** In the order of paying, which unlike the order of crediting doesn't hang on a race between polls. */
  creditedRows() {
    return this.payments.flatMap(({ row }) => row ?? []);
  }

  count(what: string, times = 1) {
    this.counts[what] = (this.counts[what] ?? 0) + times;
  }

  /** Calls as the owner, and checks the reply. Now and then the reply is lost, and the same request is sent again. */
  async post(url: string, payload: object | undefined, expected: Record<string, unknown>) {
    if (this.oneIn(10)) {
      await this.call('POST', url, payload);
      this.count('requests repeated');
    }
    const reply = await this.call('POST', url, payload);
    this.checkReply(reply, expected);
    return reply;
  }

  /** A refusal is wrong unless `expected` names its code. */
  checkReply(reply: Record<string, unknown>, expected: Record<string, unknown>) {
    for (const [field, value] of Object.entries({ code: undefined, ...expected })) {
      assert.equal(reply[field], value, `A reply's ${field} is ${reply[field]}, and the model's is ${value}`);
    }
    if (expected.code) this.count('refusals foreseen');
  }

  async call(method: 'GET' | 'POST', url: string, payload?: object) {
    const headers = { authorization: `Bearer ${this.shop.owner.token}` };
    return (await this.world.server.http.inject({ method, url, headers, payload })).json();
  }

  /** The server's id for a row. Both keep their rows in the same order. */
  async idOf(row: Row) {
    const inOrder = this.world.db.selectFrom('transactions').select('id').orderBy('sequence');
    return (await inOrder.offset(this.model.rows.indexOf(row)).limit(1).executeTakeFirstOrThrow()).id;
  }

  /** Runs `work` with a provider that fails this kind of call half of the time. */
  async withFault(call: 'qr' | 'cancel' | 'payout' | 'refund' | 'topup', work: (fault: Fault) => Promise<unknown>) {
    const provider = call === 'topup' ? this.world.biller : this.world.gateway;
    const fault = this.oneIn(2) ? 'succeed' : FAULTS[this.between(0, FAULTS.length - 1)];
    if (fault !== 'succeed') this.count(`provider faults planned: ${fault}`);

    // A biller that is wholly down gives no price list either, so then no purchase would be tried.
    const { purchase } = this.world.biller;
    if (fault === 'down' && call === 'topup') this.world.biller.purchase = async () => ({ kind: 'unknown' });
    else if (fault === 'down') provider.goDown();
    else provider.setNextOutcome(call, fault);
    await work(fault);
    this.world.biller.purchase = purchase;
    provider.comeBack();
    provider.setNextOutcome(call, 'succeed');
  }
}
