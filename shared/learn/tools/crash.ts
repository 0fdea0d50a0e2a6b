import type { MarketYear } from "./reference";
import { applyReturns } from "./returns";

export const CRASH_CHOICES = ["sell", "hold", "buy"] as const;
export type CrashChoice = (typeof CRASH_CHOICES)[number];

export interface CrashPosition {
  equityCzk: number;
  /** Earns no interest. */
  cashCzk: number;
}

export function getPositionValue({ equityCzk, cashCzk }: CrashPosition): number {
  return equityCzk + cashCzk;
}

function applyChoice(position: CrashPosition, choice: CrashChoice): CrashPosition {
  if (choice === "hold") return position;
  const totalCzk = getPositionValue(position);
  return choice === "sell" ? { equityCzk: 0, cashCzk: totalCzk } : { equityCzk: totalCzk, cashCzk: 0 };
}

interface YearOutcome {
  year: number;
  /** The choice made at the start of `year`. */
  choice: CrashChoice;
  hasEquity: boolean;
  returnPercent: number;
  changeCzk: number;
}

/**
 * The first year passes without a decision, and `choices[i]` is made after `history[i]`.
 * `positions` holds the start and each year end reached so far; `final` is the last one.
 */
export function simulateCrash(
  history: MarketYear[],
  start: CrashPosition,
  choices: readonly CrashChoice[],
): { positions: CrashPosition[]; outcomes: YearOutcome[]; final: CrashPosition } {
  let position = start;
  const positions = [position];
  const outcomes: YearOutcome[] = [];
  for (const [index, { year, equityReturnPercent }] of history.slice(0, choices.length + 1).entries()) {
    const choice = choices[index - 1] ?? "hold";
    const { equityCzk, cashCzk } = applyChoice(position, choice);
    position = { equityCzk: applyReturns(equityCzk, [equityReturnPercent]), cashCzk };
    positions.push(position);
    outcomes.push({
      year,
      choice,
      hasEquity: equityCzk > 0,
      returnPercent: equityReturnPercent,
      changeCzk: position.equityCzk - equityCzk,
    });
  }
  return { positions, outcomes, final: position };
}
