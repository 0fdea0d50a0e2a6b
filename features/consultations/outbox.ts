import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { isRefusal } from "@/lib/api/failure";
import { refreshQueries } from "@/lib/cache";
import { privateStorage } from "@/lib/private-storage";
import { keepWithSession } from "@/lib/session";
import { postMessage, type Thread } from "./thread";

export interface UnsentMessage {
  /** Also the idempotency key, so a retry after a lost response creates no duplicate. */
  id: string;
  thread: Thread;
  text: string;
  status: "sending" | "failed";
  /** The server's reason, if it refused the message. */
  errorMessage?: string;
}

interface Outbox {
  messages: UnsentMessage[];
}

export const useOutbox = create<Outbox>()(
  persist((): Outbox => ({ messages: [] }), {
    name: "chat-outbox",
    storage: createJSONStorage(() => privateStorage),
    skipHydration: true,
    // A request does not survive a restart, so every stored message is restored as failed.
    partialize: ({ messages }): Outbox => ({
      messages: messages.map((message) => ({ ...message, status: "failed" })),
    }),
  }),
);

/** The text in each thread's input, by thread id. It survives leaving the screen. */
export const useDrafts = create<Record<string, string>>(() => ({}));

let lastDelivery: Promise<void> = Promise.resolve();

function updateMessage(id: string, changes: Partial<UnsentMessage>): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
  }));
}

export function removeMessage(id: string): void {
  useOutbox.setState(({ messages }) => ({ messages: messages.filter((message) => message.id !== id) }));
}

/** Deliveries run one at a time, so that messages arrive in the order in which they were written. */
export function deliverMessage({ id, thread, text }: UnsentMessage): Promise<void> {
  updateMessage(id, { status: "sending" });
  lastDelivery = lastDelivery.then(async () => {
    try {
      await postMessage(thread, text, id);
      removeMessage(id);
      void refreshQueries();
    } catch (error) {
      updateMessage(id, { status: "failed", errorMessage: isRefusal(error) ? error.message : undefined });
    }
  });
  return lastDelivery;
}

export function sendMessage(thread: Thread, text: string): void {
  const message: UnsentMessage = { id: randomUUID(), thread, text, status: "sending" };
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
  void deliverMessage(message);
}

keepWithSession({
  restore: () => useOutbox.persist.rehydrate(),
  async send() {
    await Promise.all(useOutbox.getState().messages.map(deliverMessage));
    const unsentCount = useOutbox.getState().messages.length;
    if (unsentCount > 0) throw new Error(`${unsentCount} chat messages could not be sent`);
  },
  forget() {
    useOutbox.setState({ messages: [] });
    useDrafts.setState({}, true);
  },
});
