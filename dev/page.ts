import escapeHtml from "escape-html";
import express, { type Express, urlencoded } from "express";
import { addDays, isDay } from "@/shared/core/days";
import type { FileContent } from "@/shared/core/endpoint";
import type { Letter } from "./mailbox";
import { LOGINS } from "./seed/context";
import { PASSWORD } from "./settings";
import type { Stack } from "./stack";

/** One part of the dev page. Each of its forms posts to `/` and the name of an action. */
export interface Panel {
  title: string;
  html: (stack: Stack) => string | Promise<string>;
  actions?: Record<string, (stack: Stack, form: Record<string, string | undefined>) => Promise<unknown>>;
  /** Each is served as an attachment at `/downloads/<key>`. */
  downloads?: Record<string, (stack: Stack) => Promise<FileContent>>;
}

const STYLE = `body{font:15px/1.5 system-ui;max-width:760px;margin:2em auto;padding:0 1em;color-scheme:light dark}
  pre{white-space:pre-wrap}details{border-top:1px solid #8884;padding:.5em 0}form{margin:.5em 0}button,input,select{font:inherit}`;

function letterHtml({ to, subject, text, attachments }: Letter, place: number, all: Letter[]): string {
  const links = attachments.map(
    ({ filename = "" }, part) => `<a href="/letters/${place}/${part}">${escapeHtml(filename)}</a>`,
  );
  return `<details ${place === all.length - 1 ? "open" : ""}><summary><b>${escapeHtml(subject)}</b> to ${escapeHtml(to)}</summary>
    <pre>${escapeHtml(text)}</pre>${links.join(" ")}</details>`;
}

export const loginsPanel: Panel = {
  title: "Test logins",
  html: () =>
    `${Object.entries(LOGINS)
      .map(([role, email]) => `${role}: <code>${email}</code><br>`)
      .join("")}password: <code>${PASSWORD}</code>`,
};

export const clockPanel: Panel = {
  title: "Clock",
  html: ({ clock }) => `
    <form method="post" action="/move"><input type="date" name="day" value="${clock.today()}"> <button>Move</button></form>
    <form method="post" action="/move">${[1, 7, 30].map((days) => `<button name="day" value="${addDays(clock.today(), days)}">+${days} d</button>`).join(" ")}</form>`,
  actions: { move: async (stack, { day = "" }) => isDay(day) && stack.moveTo(day) },
};

export const mailboxPanel: Panel = {
  title: "Mailbox",
  html: ({ mailbox }) =>
    mailbox.letters.map(letterHtml).slice(-50).reverse().join("") ||
    "No mail yet. Reload to see new letters.",
};

export function renderDevPage(stack: Stack, panels: Panel[], afterAction: () => Promise<void>): Express {
  const page = express();
  page.get("/", async (_request, response) => {
    const parts = await Promise.all(
      panels.map(async ({ title, html }) => `<h2>${title}</h2>${await html(stack)}`),
    );
    response.send(
      `<!doctype html><meta charset="utf-8"><title>Opora dev</title><style>${STYLE}</style><h1>Opora dev</h1>${parts.join("")}`,
    );
  });
  page.get("/letters/:place/:part", ({ params }, response) => {
    const file = stack.mailbox.letters[Number(params.place)]?.attachments[Number(params.part)];
    if (file) response.attachment(file.filename).send(file.content);
    else response.sendStatus(404);
  });
  for (const [name, act] of panels.flatMap(({ actions = {} }) => Object.entries(actions))) {
    page.post(`/${name}`, urlencoded(), async (request, response) => {
      await act(stack, request.body ?? {});
      await afterAction();
      response.redirect("/");
    });
  }
  for (const [key, createFile] of panels.flatMap(({ downloads = {} }) => Object.entries(downloads))) {
    page.get(`/downloads/${key}`, async (_request, response) => {
      const { name, bytes } = await createFile(stack);
      response.attachment(name).send(bytes);
    });
  }
  return page;
}
