import { expect, test } from 'vitest';
import { shareCommits } from './shareCommits';

/** An item's first letter names its shop. */
function recordingCommits() {
  const begun: string[][] = [];
  const share = shareCommits(async (items: string[]) => {
    begun.push(items);
    if (items.includes('bad')) throw new Error('The commit failed');
  });
  return { begun, add: (item: string) => share(item, item.charAt(0)) };
}

test('a lone item goes at once', () => {
  const { begun, add } = recordingCommits();

  void add('a1');

  expect(begun).toEqual([['a1']]);
});

test("items that arrive during their shop's commit share its next one", async () => {
  const { begun, add } = recordingCommits();

  await Promise.all(['a1', 'a2', 'a3'].map(add));

  expect(begun).toEqual([['a1'], ['a2', 'a3']]);
});

test('items of any shops that arrive during two commits share the next one', async () => {
  const { begun, add } = recordingCommits();

  await Promise.all(['a1', 'b1', 'c1', 'd1'].map(add));

  expect(begun).toEqual([['a1'], ['b1'], ['c1', 'd1']]);
});

test('a shop whose commit is stuck holds up no other shop', async () => {
  const add = shareCommits(async (items: string[]) => items.includes('stuck') && new Promise(() => undefined));
  void add('stuck', 'a');
  void add('stuck', 'a');

  await expect(add('fine', 'b')).resolves.toBeUndefined();
});

test('one bad item fails alone', async () => {
  const { add } = recordingCommits();

  const results = await Promise.allSettled(['b1', 'b2', 'bad', 'b3'].map(add));

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
});

test('a commit takes at most 200 items', async () => {
  const { begun, add } = recordingCommits();

  await Promise.all(Array.from({ length: 251 }, () => add('a')));

  expect(begun.map((items) => items.length)).toEqual([1, 200, 50]);
});

test('an item is turned away when 5,000 are waiting', async () => {
  const add = shareCommits(() => new Promise(() => undefined));
  for (let item = 0; item <= 5_000; item++) void add(item, 'a');

  await expect(add('one more', 'a')).rejects.toMatchObject({ code: 'too_many_requests' });
});
