import { expect, test } from 'vitest';
import { shareCommits } from './shareCommits';

function recordingCommits() {
  const committed: string[][] = [];
  const add = shareCommits(async (items: string[]) => {
    if (items.includes('bad')) throw new Error('The commit failed');
    committed.push(items);
  });
  return { committed, add };
}

test('a lone item goes at once', () => {
  const { committed, add } = recordingCommits();

  void add('a');

  expect(committed).toEqual([['a']]);
});

test('items that arrive during a commit share the next one', async () => {
  const { committed, add } = recordingCommits();

  await Promise.all(['a', 'b', 'c'].map(add));

  expect(committed).toEqual([['a'], ['b', 'c']]);
});

test('one bad item fails alone', async () => {
  const { add } = recordingCommits();

  const results = await Promise.allSettled(['a', 'b', 'bad', 'c'].map(add));

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
});

test('an item is turned away when 5,000 are waiting', async () => {
  const add = shareCommits(() => new Promise(() => undefined));
  for (let item = 0; item <= 5_000; item++) void add(item);

  await expect(add('one more')).rejects.toMatchObject({ code: 'too_many_requests' });
});
