import type { Monitor } from '../src/device/Device';

/** Keeps what would have been reported. */
export class TestMonitor implements Monitor {
  merchantId: string | null = null;
  readonly crashes: object[] = [];
  readonly failedCalls: object[] = [];

  setMerchant(merchantId: string | null) {
    this.merchantId = merchantId;
  }

  reportCrash(error: unknown) {
    this.crashes.push({ merchantId: this.merchantId, error });
  }

  reportFailedCall(call: string, reason: string) {
    this.failedCalls.push({ merchantId: this.merchantId, call, reason });
  }
}
