import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { type Attachment, simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface Letter {
  to: string;
  subject: string;
  text: string;
  messageId?: string;
  attachments: Attachment[];
}

export interface Mailbox {
  url: string;
  letters: Letter[];
  /** Waits for the oldest letter to this address that has not been taken yet. */
  take: (to: string, subject?: RegExp) => Promise<Letter>;
  /** Takes a letter that carries a code, and gives the code. */
  takeCode: (to: string) => Promise<string>;
  close: () => Promise<void>;
}

const CODE = /(?<=kód je |code is )\d{6}/;

/** A real SMTP server on loopback that keeps what it gets. */
export async function openMailbox(port = 0): Promise<Mailbox> {
  const letters: Letter[] = [];
  const taken = new Set<Letter>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "", messageId, attachments }) => {
        letters.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, messageId, attachments })),
        );
        arrivals.emit("letter");
        done();
      }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on("error", () => undefined);
  await once(smtp.listen(port, "127.0.0.1"), "listening");

  async function takeFirst(matches: (letter: Letter) => boolean): Promise<Letter> {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const letter = letters.find((candidate) => !taken.has(candidate) && matches(candidate));
      if (letter) return taken.add(letter) && letter;
      await once(arrivals, "letter", { signal });
    }
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    letters,
    take: (to, subject = /./) => takeFirst((letter) => letter.to === to && subject.test(letter.subject)),
    takeCode: async (to) =>
      String(CODE.exec((await takeFirst((letter) => letter.to === to && CODE.test(letter.text))).text)),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
