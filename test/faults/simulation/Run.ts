import assert from 'node:assert/strict';
import { chooseNumber } from '../../../dev/demo/chance';
import type { Shop } from '../../support/shop';
import type { openShopWithAccount } from '../../support/withdrawals';
import type { World } from '../../support/world';
import type { Model } from './model/Model';
import type { Row } from './model/Row';

type Reply = Record<string, unknown>;

/** Things are picked from among the latest, so that several operations often meet on one. */
const RECENT = 6;
/** A repeat gets these as the first reply gave them. Its status may have moved on. */
const IDENTIFIERS = ['id', 'number', 'reference', 'refundTransactionId'];
const AMOUNTS = ['amount', 'fee', 'net', 'total', 'discount', 'tendered', 'change', 'cost', 'sellPrice'];

/** One seed's shop and its model, with the seed's dice and the ways to call the server. */
export class Run {
  readonly counts: Record<string, number> = {};
  /** Those that carry an id, and so may be sent again at any time. */
  readonly acceptedRequests: { url: string; payload: object; firstReply: Reply }[] = [];
  readonly loggedErrors: string[] = [];
  pinVerifier: string | null = null;
  private draws = 0;

  constructor(
    private readonly seed: number,
    readonly world: World,
    readonly model: Model,
    readonly shop: Awaited<ReturnType<typeof openShopWithAccount>>,
    /** Some notices name this shop by mistake. It is owed nothing. */
    readonly neighbour: Shop,
    private readonly sendForm: (path: string, form: object) => Promise<number>,
  ) {}

  between(least: number, most: number) {
    return least + chooseNumber(`draw ${this.draws++} of seed ${this.seed}`, most - least + 1);
  }

  oneIn(times: number) {
    return this.between(1, times) === 1;
  }

  pick<const Item>(items: Item[]) {
    return items[this.between(0, items.length - 1)];
  }

  pickRecent<Item>(items: Item[]) {
    return items.length === 0 ? undefined : this.pick(items.slice(-RECENT));
  }

  count(what: string) {
    this.counts[what] = (this.counts[what] ?? 0) + 1;
  }

  /** Calls as the owner, and checks the reply. Now and then the reply is lost, and the same request is sent again. */
  async post(url: string, payload: object | undefined, expected: Reply) {
    const lostReply = this.oneIn(10) ? await this.call('POST', url, payload) : undefined;
    if (lostReply) this.count('requests repeated at once');
    const reply = await this.call('POST', url, payload);
    this.checkReply(reply, expected);

    if (payload && 'id' in payload) {
      if (lostReply) this.checkRepeat(reply, lostReply);
      if (!expected.code) this.acceptedRequests.push({ url, payload, firstReply: lostReply ?? reply });
    }
    return reply;
  }

  /** A refusal is wrong unless `expected` names its code. */
  checkReply(reply: Reply, expected: Reply) {
    for (const [field, value] of Object.entries({ code: undefined, ...expected })) {
      assert.equal(reply[field], value, `A reply's ${field} is ${reply[field]}, and the model's is ${value}`);
    }
    if (expected.code) this.count(`refusals foreseen: ${expected.code}`);
  }

  checkRepeat(reply: Reply, firstReply: Reply) {
    for (const field of ['code', ...IDENTIFIERS, ...AMOUNTS]) {
      const complaint = `A repeat's ${field} is ${reply[field]}, and the first reply's was ${firstReply[field]}`;
      assert.equal(reply[field], firstReply[field], complaint);
    }
  }

  async call(method: 'GET' | 'POST', url: string, payload?: object, { token } = this.shop.owner) {
    const headers = { authorization: `Bearer ${token}` };
    return (await this.world.server.http.inject({ method, url, headers, payload })).json();
  }

  /** Sends a form as the operator. One that is accepted redirects. */
  async submit(path: string, form: object, expectedStatus = 303) {
    this.checkReply({ status: await this.sendForm(path, form) }, { status: expectedStatus });
  }

  /** The server's id for a row. Both keep their rows in the same order. */
  async idOf(row: Row) {
    const inOrder = this.world.db.selectFrom('transactions').select('id').orderBy('sequence');
    return (await inOrder.offset(this.model.rows.indexOf(row)).limit(1).executeTakeFirstOrThrow()).id;
  }
}
