import type { Instant } from '@carpool/common';

/** Lets each key through at a steady rate, after a first burst. */
export class RateGate {
  /** When each key will have its whole burst again. */
  private readonly restedAt = new Map<string, Instant>();

  constructor(
    private readonly everyMs: number,
    private readonly burst: number,
  ) {}

  allows(key: string, now: Instant): boolean {
    const owedMs = Math.max(0, (this.restedAt.get(key) ?? now) - now);
    if (owedMs + this.everyMs > this.burst * this.everyMs) return false;
    this.restedAt.set(key, now + owedMs + this.everyMs);
    return true;
  }

  forgetRested(now: Instant): void {
    for (const [key, at] of this.restedAt) {
      if (at <= now) this.restedAt.delete(key);
    }
  }
}
