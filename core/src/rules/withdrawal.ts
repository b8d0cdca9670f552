/** The fee goes on top: the bank receives `amount`, and this leaves the balance. */
export function withdrawalDebit(amount: number, fee: number): number {
  return amount + fee;
}

/** What "Withdraw all" sends, and the most that can be withdrawn. It is 0 when the balance covers no more than the fee. */
export function mostToWithdraw(balance: number, fee: number): number {
  return Math.max(0, balance - fee);
}
