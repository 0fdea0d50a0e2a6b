import { type ApiQuery, apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { type Consultation, consultationEndpoints } from "@/shared/consultations";
import { mergeMessages } from "@/shared/consultations/merge-messages";
import type { Role } from "@/shared/core/endpoint";
import { queueEndpoints } from "@/shared/queue";

/** One side of a chat. `id` is the consultation's id for a client and the work item's id for an adviser. */
export interface Thread {
  id: string;
  role: Role;
}

function getPageQuery({ id, role }: Thread, before?: number): ApiQuery<Consultation> {
  const endpoint = role === "client" ? consultationEndpoints.get : consultationEndpoints.getForAdviser;
  return apiQuery(endpoint, { params: { id }, query: { before } });
}

function mergeWithCache(thread: Thread, page: Consultation): Consultation {
  const cached = queryClient.getQueryData(getPageQuery(thread).queryKey);
  return { ...page, messages: mergeMessages(cached?.messages ?? [], page.messages) };
}

/** Each refetch loads only the newest page, so the cost of polling does not grow with the history. */
export function getThreadQuery(thread: Thread): ApiQuery<Consultation> {
  const query = getPageQuery(thread);
  return { ...query, queryFn: async () => mergeWithCache(thread, await query.queryFn()) };
}

export function cachePage(thread: Thread, page: Consultation): void {
  queryClient.setQueryData(getPageQuery(thread).queryKey, mergeWithCache(thread, page));
}

export async function loadEarlierMessages(thread: Thread, before: number): Promise<void> {
  cachePage(thread, await getPageQuery(thread, before).queryFn());
}

/** Bypasses the cache, because a message may have arrived since the last poll. */
export async function hasUnansweredMessage(itemId: string): Promise<boolean> {
  const { messages } = await getPageQuery({ id: itemId, role: "adviser" }).queryFn();
  return messages.at(-1)?.from === "client";
}

/** Resolves once the message is in the cache. */
export async function postMessage(thread: Thread, text: string, idempotencyKey: string): Promise<void> {
  const input = { params: { id: thread.id }, body: { text }, idempotencyKey };
  if (thread.role === "client")
    return cachePage(thread, await request(consultationEndpoints.sendMessage, input));
  await request(queueEndpoints.answer, input);
  await queryClient.refetchQueries({ queryKey: getPageQuery(thread).queryKey });
}
