import { z } from 'zod';
import type { Clock } from '../../server/src/ports/Clock';
import { temporaryMemory, type Collection, type Memory } from './Memory';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Runs on at the pace of real time, and can be moved. */
export class FakeClock implements Clock {
  private readonly settings: Collection<number>;

  constructor(start?: Date, memory: Memory = temporaryMemory) {
    this.settings = memory.collection('clock', z.number());
    if (start !== undefined) this.setTo(start);
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMilliseconds());
  }

  advanceMinutes(minutes: number): void {
    this.settings.set('offsetMilliseconds', this.offsetMilliseconds() + minutes * MILLISECONDS_PER_MINUTE);
  }

  setTo(time: Date): void {
    this.settings.set('offsetMilliseconds', time.getTime() - Date.now());
  }

  private offsetMilliseconds(): number {
    return this.settings.get('offsetMilliseconds') ?? 0;
  }
}
