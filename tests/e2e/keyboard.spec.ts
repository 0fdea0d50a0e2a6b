import { expect, test } from "./fixtures";

const MAX_TAB_PRESSES = 60;

/** Presses Tab until `target` has the focus, then presses `keys`. */
async function tabToAndPress(target, ...keys) {
  const { keyboard } = target.page();
  for (let count = 0; count < MAX_TAB_PRESSES; count++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await keyboard.press("Tab");
  }
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS("outline-style", "none");
  for (const key of keys) await keyboard.press(key);
}

test("a goal can be created with the keyboard alone", async ({ app, server }) => {
  const { page } = app;
  await app.openAs(await server.client());
  await tabToAndPress(page.getByRole("tab", { name: "Goals" }), "Enter");
  await tabToAndPress(app.button("New goal"), "Enter");

  await tabToAndPress(page.getByRole("radio", { name: "Home" }), "ArrowRight", "Space");
  await expect(page.getByRole("radio", { name: "Car" })).toBeChecked();

  await tabToAndPress(app.button("Open the calendar"), "Enter");
  await tabToAndPress(app.button(/^15\s/), "Enter");
  await expect(app.field("Target date")).toHaveValue(/^15\./);
  await expect(app.button("Open the calendar")).toBeFocused();

  await tabToAndPress(app.button("Save goal"), "Enter");
  await expect(app.button("Add money")).toBeVisible();
});
