import type { Clock, Stop } from '../src/device/Device';

type Timer = { milliseconds: number; dueAt: number; callback: () => void };

/** Runs at the pace of real time, and can jump ahead. */
export class PhoneClock implements Clock {
  private offset = 0;
  private arePaused = false;
  private readonly timers = new Map<Timer, NodeJS.Timeout>();

  now(): number {
    return Date.now() + this.offset;
  }

  after(milliseconds: number, callback: () => void): Stop {
    const timer = { milliseconds, dueAt: this.now() + milliseconds, callback };
    this.arm(timer);
    return () => this.disarm(timer);
  }

  /** Timers that fall due fire at once. Those that they set count from the end of the jump. */
  advanceSeconds(seconds: number): void {
    this.offset += seconds * 1_000;
    for (const timer of [...this.timers.keys()]) {
      if (this.timers.has(timer)) {
        this.disarm(timer);
        if (timer.dueAt <= this.now()) timer.callback();
        else this.arm(timer);
      }
    }
  }

  /** Fires the timers that were set for exactly this long, and leaves the time and all others as they are. */
  skipWaitsOf(milliseconds: number): void {
    for (const timer of [...this.timers.keys()].filter((set) => set.milliseconds === milliseconds)) {
      this.disarm(timer);
      timer.callback();
    }
  }

  /** As Android does to an app in the background: time passes, and no timer fires by itself. */
  pauseTimers(): void {
    this.arePaused = true;
  }

  private arm(timer: Timer): void {
    const fire = () => {
      if (this.arePaused) return;
      this.disarm(timer);
      timer.callback();
    };
    this.timers.set(timer, setTimeout(fire, timer.dueAt - this.now()).unref());
  }

  private disarm(timer: Timer): void {
    clearTimeout(this.timers.get(timer));
    this.timers.delete(timer);
  }
}
