import type { Message } from "./consultation";

/**
 * Merges `page` into `cached`, oldest first. Messages before a gap in the sequence are dropped, so that
 * paging backwards from the first message loads the missing ones.
 */
export function mergeMessages(cached: Message[], page: Message[]): Message[] {
  const bySequence = new Map([...cached, ...page].map((message) => [message.sequence, message]));
  const newestFirst = [...bySequence.values()].sort((left, right) => right.sequence - left.sequence);
  const lastSequence = newestFirst[0]?.sequence ?? 0;
  return newestFirst.filter(({ sequence }, index) => sequence === lastSequence - index).reverse();
}
