/** The columns of a row that is followed up with a provider. */
export type Claimable = {
  id: string;
  /** Null when nothing is left to ask. */
  nextCheckAt: Date | null;
  /** Set while a process is calling the provider about this row. */
  claimedUntil: Date | null;
};
