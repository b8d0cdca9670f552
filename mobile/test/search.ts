import { screen, waitFor, within } from '@testing-library/react-native';

type Queries = ReturnType<typeof within>;
type Elements = ReturnType<Queries['queryAllByText']>;
type Search = (top: Queries) => Elements;

/** Testing Library looks every 50 ms by default, which would be most of a test's time. */
export const OFTEN = { interval: 10 };

/** How many times React has changed the screen. */
export let redraws = 0;

export function noteRedraw() {
  redraws += 1;
}

/** Queries for the screen on top of the stack. Those beneath it are hidden, so they needn't be searched. */
export function topScreen() {
  const stack = screen.UNSAFE_root.findAll((element) => element.type === 'RNSScreen', { deep: false });
  return within(stack.at(-1) ?? screen.UNSAFE_root);
}

/** Waits until a search of the top screen finds exactly one element, and gives it. */
export async function findOne(description: string, search: Search) {
  const [element] = await untilFound(1, description, search);
  return element;
}

export async function findNone(description: string, search: Search) {
  await untilFound(0, description, search);
}

/** Searching is slow, so it is repeated only after a redraw. */
function untilFound(count: number, description: string, search: Search) {
  let found: Elements = [];
  let searchedAt: number | undefined;

  function check() {
    if (searchedAt !== redraws) found = search(topScreen());
    searchedAt = redraws;
    if (found.length !== count) throw new Error(`Expected ${count} of ${description}, and found ${found.length}`);
    return found;
  }

  return waitFor(check, { ...OFTEN, onTimeout: printScreen });
}

function printScreen(error: Error) {
  if (!screen.isDetached) screen.debug();
  return error;
}
