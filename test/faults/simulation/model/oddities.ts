/** `unwanted` is an unpaid order whose cart another sale has paid for, or whose invoice has closed. */
type Standing = 'open' | 'closed' | 'unwanted' | 'paid';

/** How a payment is marked, by how its order stood and by how its amount compares with the order's. */
const ODDITIES = {
  open: { less: ['underpaid'], same: [], more: ['overpaid'] },
  closed: { less: ['late', 'underpaid'], same: ['late'], more: ['late', 'overpaid'] },
  unwanted: { less: ['extra', 'underpaid'], same: ['extra'], more: ['extra', 'overpaid'] },
  paid: { less: ['extra'], same: ['extra'], more: ['extra'] },
};

export function odditiesOf(standing: Standing, received: number, asked: number): string[] {
  const { less, same, more } = ODDITIES[standing];
  if (received === asked) return [...same];
  return received < asked ? [...less] : [...more];
}
