import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import type { invest } from "@/locales/en/invest";
import type { App } from "./app";

/** Answers the questions of the questionnaire's current step. */
export async function answerStep(app: App, { questionnaire }: typeof invest, step: string) {
  await app.text(questionnaire.steps[step].title).waitFor();
  for (const [question, answer] of Object.entries(DYNAMIC_ANSWERS)) {
    const { label, [answer]: option } = questionnaire[question];
    if (await app.field(label).isVisible()) await app.choose(option, label);
  }
}
