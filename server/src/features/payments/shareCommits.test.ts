import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { shareCommits } from './shareCommits';

/** An item's first letter names its shop. Commits stay under way until `letCommitsEnd`. */
function heldCommits() {
  const begun: string[][] = [];
  const results: Promise<string>[] = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const share = shareCommits(async (items: string[]) => {
    begun.push(items);
    await released;
    if (items.includes('bad')) throw new Error('The commit failed');
  });

  function add(item: string) {
    return share(item, item.charAt(0)).then(
      () => 'committed',
      () => 'failed',
    );
  }

  async function arriveTogether(...items: string[]) {
    results.push(...items.map(add));
    await setImmediate();
  }

  async function arriveOneByOne(...items: string[]) {
    for (const item of items) await arriveTogether(item);
  }

  function letCommitsEnd() {
    release();
    return Promise.all(results);
  }
  return { begun, arriveTogether, arriveOneByOne, letCommitsEnd };
}

async function commitUnlessLocked(items: string[]) {
  if (items.length > 1) throw new Error('The lock timed out');
  if (items.includes('locked')) await new Promise(() => undefined);
}

test('a lone item goes at once', async () => {
  const { begun, arriveTogether } = heldCommits();

  await arriveTogether('a1');

  expect(begun).toEqual([['a1']]);
});

test('items that arrive together share a commit', async () => {
  const { begun, arriveTogether } = heldCommits();

  await arriveTogether('a1', 'b1', 'a2');

  expect(begun).toEqual([['a1', 'b1', 'a2']]);
});

test("items that arrive during their shop's commit share its next one", async () => {
  const { begun, arriveOneByOne, letCommitsEnd } = heldCommits();

  await arriveOneByOne('a1', 'a2', 'a3');
  await letCommitsEnd();

  expect(begun).toEqual([['a1'], ['a2', 'a3']]);
});

test('items of any shops that arrive during three commits share the next one', async () => {
  const { begun, arriveOneByOne, letCommitsEnd } = heldCommits();

  await arriveOneByOne('a1', 'b1', 'c1', 'd1', 'e1');
  await letCommitsEnd();

  expect(begun).toEqual([['a1'], ['b1'], ['c1'], ['d1', 'e1']]);
});

test("a shop whose commit is slow doesn't hold up another", async () => {
  const { begun, arriveOneByOne } = heldCommits();

  await arriveOneByOne('a1', 'a2', 'a3', 'b1');

  expect(begun).toEqual([['a1'], ['b1']]);
});

test('one bad item fails alone', async () => {
  const { arriveTogether, letCommitsEnd } = heldCommits();

  await arriveTogether('a1', 'bad', 'c1');

  expect(await letCommitsEnd()).toEqual(['committed', 'failed', 'committed']);
});

test("after a commit fails, a locked shop's retries don't hold up the other shops in it", async () => {
  const add = shareCommits(commitUnlessLocked);
  for (let item = 0; item < 20; item++) void add('locked', 'a');

  await expect(add('free', 'b')).resolves.toBeUndefined();
});

test("the retries of many locked shops don't hold up a new item", async () => {
  const add = shareCommits(commitUnlessLocked);
  for (const shop of ['a', 'b', 'c', 'd']) void add('locked', shop);
  await setImmediate();

  await expect(add('free', 'e')).resolves.toBeUndefined();
});

test("a shop whose retry fails lets other shops' retries go before its next", async () => {
  const triedAlone: string[] = [];
  const add = shareCommits(async (items: string[]) => {
    if (items.length === 1) triedAlone.push(...items);
    throw new Error('The lock timed out');
  });

  await Promise.allSettled(['a1', 'a2', 'a3', 'b1', 'b2', 'b3', 'c1'].map((item) => add(item, item.charAt(0))));

  expect(triedAlone.slice(0, 3)).toEqual(['a1', 'b1', 'c1']);
});

test('a commit takes at most 200 items', async () => {
  const { begun, arriveTogether, letCommitsEnd } = heldCommits();

  await arriveTogether(...Array(250).fill('a'));
  await letCommitsEnd();

  expect(begun.map((items) => items.length)).toEqual([200, 50]);
});

test('an item is turned away when 5,000 are waiting', async () => {
  const add = shareCommits(() => new Promise(() => undefined));
  for (let item = 0; item < 5_000; item++) void add(item, 'a');

  await expect(add('one more', 'a')).rejects.toMatchObject({ code: 'too_many_requests' });
});
