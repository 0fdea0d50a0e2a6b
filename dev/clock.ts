import type { Clock } from "@/server/core/services";
import { type Day, daysBetween, HOUR_MS, pragueDay } from "@/shared/core/days";

/** Runs at the usual speed, on whichever day it is moved to. */
export class MovableClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  today(): Day {
    return pragueDay(this.now());
  }

  moveTo(day: Day): void {
    this.offsetMs += daysBetween(this.today(), day) * 24 * HOUR_MS;
    // Near midnight, a change to or from summer time lands on the day beside.
    this.offsetMs += daysBetween(this.today(), day) * HOUR_MS;
  }
}
