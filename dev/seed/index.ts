import type { Stack } from "@/dev/stack";
import { addDays } from "@/shared/core/days";
import { type Cast, type Episode, gatherCast } from "./cast";
import { FIRST_DAY_AGO, healthEpisodes } from "./health";

const EPISODES: Episode[] = [...healthEpisodes];

/** Plays the sample past, oldest first, and leaves the clock where it was. */
export async function loadSamples(stack: Stack): Promise<Cast> {
  const today = stack.clock.today();
  stack.clock.moveTo(addDays(today, -FIRST_DAY_AGO));
  const cast = await gatherCast(stack);
  for (const { daysAgo, play } of EPISODES.toSorted((one, other) => other.daysAgo - one.daysAgo)) {
    const day = addDays(today, -daysAgo);
    if (day !== stack.clock.today()) await stack.moveTo(day);
    await play(cast);
  }
  await stack.moveTo(today);
  return cast;
}
