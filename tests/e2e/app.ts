import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, type Page, type Request } from "@playwright/test";
import type { Actor } from "@/dev/actor";
import type { FileContent } from "@/shared/core/endpoint";

/** The app in one browser page. Screens under the top one stay in the page, so it looks only at what is visible. */
export function createAppDriver(page: Page, origin: string) {
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => {
    // The browser itself reports every refused or offline request.
    if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
      errors.push(message.text());
  });

  // Playwright's "networkidle" fires once per page load, so it misses requests that start after a long task.
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => {
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
  });
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  const named = (name: string | RegExp) => ({ name, exact: true });
  const button = (name: string | RegExp) => page.getByRole("button", named(name)).last();
  const field = (label: string | RegExp) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  return {
    page,
    errors,
    button,
    field,
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first(),
    tap: (name: string | RegExp) => button(name).click(),
    tab: (name: string) => page.getByRole("tab", { name }).click(),
    /** Picks a radio button, in the group with this label if there are several alike. */
    choose: (name: string | RegExp, group?: string) =>
      (group ? page.getByRole("radiogroup", named(group)) : page).getByRole("radio", named(name)).click(),
    tick: (name: string | RegExp) => page.getByRole("checkbox", { name }).click(),
    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    /** Presses the button `label` and passes the file to the picker that it opens. */
    async chooseFile(label: string | RegExp, { name, mediaType, bytes }: FileContent) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(label).click()]);
      await chooser.setFiles({ name, mimeType: mediaType, buffer: Buffer.from(bytes) });
    },
    /** Presses the button `label` and returns the file that it downloads. */
    async downloadFile(label: string | RegExp) {
      const [download] = await Promise.all([page.waitForEvent("download"), button(label).click()]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
    open: (path = "/") => page.goto(origin + path),
    /** Disconnects once every pending request has finished. */
    async goOffline() {
      await expect.poll(() => [...pendingRequests].map((request) => request.url())).toEqual([]);
      await page.context().setOffline(true);
    },
    /** Opens a screen with this person already signed in. */
    async openAs({ user, accessToken, refreshToken }: Actor, path = "/") {
      const session = {
        userId: user.id,
        role: user.role,
        accessToken,
        refreshToken,
        storageKey: randomBytes(32).toString("base64"),
      };
      await page.goto(`${origin}/livez`);
      await page.evaluate((stored) => sessionStorage.setItem("session", stored), JSON.stringify(session));
      await page.goto(origin + path);
    },
  };
}

export type App = ReturnType<typeof createAppDriver>;
