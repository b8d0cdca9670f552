/** An error with nothing personal left in it. `stack` holds only the frames. */
export type ErrorFacts = { type: string; message: string; stack: string };

export type Failure = { message: string; error?: ErrorFacts; tags: Record<string, string | number | undefined> };

/** Tells the operator of failures. It never throws or delays its caller, and drops what it can't deliver. */
export interface Monitor {
  report(failure: Failure): void;
  /** Waits briefly for reports to leave, before the process ends. */
  flush(): Promise<void>;
}
