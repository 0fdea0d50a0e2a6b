import { common as cs } from "@/locales/cs/common";
import { common as en } from "@/locales/en/common";
import { ROUTER_CHUNK_URL } from "@/tests/support/web-build";
import { test } from "./fixtures";

test("a failed download of the routes", async ({ app, selectLanguage, captureScreen }) => {
  await app.page.route(ROUTER_CHUNK_URL, (route) => route.abort());
  await app.open("/sign-in");
  await app.button(selectLanguage({ cs, en }).retry).waitFor();
  await captureScreen("web-start-error");
});
