import { learnTools as cs } from "@/locales/cs/learn-tools";
import { learnTools as en } from "@/locales/en/learn-tools";
import { listToolRoutes } from "@/tests/support/learn-tools";
import { test } from "./fixtures";

const toolRoutes = listToolRoutes();

for (const { toolId, path } of toolRoutes) {
  test(`the ${toolId} tool`, async ({ app, server, captureScreen }) => {
    await app.openAs(await server.client({ monthlyExpenses: 42_000, savings: 275_000 }), path);
    await captureScreen(`learn-tool-${toolId}`);
  });
}

test("the result of a crash", async ({ app, server, selectLanguage, captureScreen }) => {
  const { crash } = selectLanguage({ cs, en });
  await app.openAs(await server.client(), toolRoutes.find(({ toolId }) => toolId === "crash").path);
  for (const choice of ["hold", "sell", "wait", "wait", "buy", "hold"]) await app.tap(crash[choice].action);
  await captureScreen("learn-tool-crash-result");
});
