import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import type { invest } from "@/locales/en/invest";
import type { FileContent } from "@/shared/core/endpoint";
import type { App } from "./app";

/** Answers the questions of the questionnaire's current step. */
export async function answerStep(app: App, { questionnaire }: typeof invest, step: string) {
  await app.text(questionnaire.steps[step].title).waitFor();
  for (const [question, answer] of Object.entries(DYNAMIC_ANSWERS)) {
    const { label, [answer]: option } = questionnaire[question];
    if (await app.field(label).isVisible()) await app.choose(option, label);
  }
}

export async function chooseFile(
  app: App,
  buttonName: string | RegExp,
  { name, mediaType, bytes }: FileContent,
) {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(buttonName)]);
  await chooser.setFiles({ name, mimeType: mediaType, buffer: Buffer.from(bytes) });
}
