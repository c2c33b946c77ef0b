import type { Clock } from '@/services/device';

/** Follows the real time, at an offset that a test can change. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  getTime() {
    return Date.now() + this.offsetMs;
  }

  setTime(time: number) {
    this.offsetMs = time - Date.now();
  }

  advanceDays(dayCount: number) {
    this.offsetMs += dayCount * 24 * 60 * 60 * 1000;
  }
}
