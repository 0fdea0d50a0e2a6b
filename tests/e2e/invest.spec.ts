import jsQR from "jsqr";
import sharp from "sharp";
import { createNextStatement } from "@/dev/invest/bank";
import { createPricesFile } from "@/dev/invest/market";
import { DEV_SETTINGS, PASSWORD } from "@/dev/settings";
import { invest as texts } from "@/locales/en/invest";
import { investEndpoints } from "@/shared/invest";
import { advanceDays, createInvestor, getOperator, syncClock, tradeNextDay } from "@/tests/support/invest";
import type { App } from "./app";
import { expect, test } from "./fixtures";
import { answerStep } from "./invest-steps";

async function decodeQrCode(image: Buffer) {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

async function scanScreen({ page }: App) {
  return decodeQrCode(await page.getByRole("img", { name: "QR payment code" }).screenshot());
}

async function confirmDialog({ page }: App, name: string) {
  await page.locator("[aria-modal=true]").getByRole("button", { name, exact: true }).click();
}

test("a recurring deposit of 400 CZK is blocked", async ({ app, server }) => {
  await app.openAs(await createInvestor(server), "/invest");
  await app.tap("Recurring");

  await app.fill({ "Monthly amount": "400" });
  await app.tap("Get the standing order code");

  await expect(app.text("minimum 500 CZK")).toBeVisible();
});

test("the shared picture of a standing order decodes to its payment", async ({ app, server }) => {
  const investor = await createInvestor(server);
  await app.openAs(investor, "/invest/recurring");
  await app.fill({ "Monthly amount": "1 500", "Day of the month": "20" });
  await app.tap("Get the standing order code");

  const { bytes: picture } = await app.downloadFile("Share the QR code");

  expect(await decodeQrCode(picture)).toMatch(
    new RegExp(`AM:1500.00\\*CC:CZK\\*FRQ:1M\\*DT:\\d{6}20\\*X-VS:${investor.variableSymbol}$`),
  );
});

test("a client goes from the questionnaire to a paid withdrawal", async ({ app, anotherApp, server }) => {
  await syncClock(server);
  const operator = await getOperator(server);
  const client = await server.client();
  await server.confirmEmail(client);
  const staffApp = await anotherApp();

  await test.step("the client opens the proposed portfolio", async () => {
    await app.openAs(client, "/invest");
    await app.tap("Find my portfolio");
    for (const step of Object.keys(texts.questionnaire.steps)) {
      await answerStep(app, texts, step);
      await app.tap(/^(Continue|Show my proposal)$/);
    }
    await expect(app.text("Why dynamic")).toBeVisible();
    await app.tap("Open account");
    await app.fill({
      "Date of birth": "14. 5. 1992",
      Phone: "601 123 456",
      "Street and number": "Lipová 14",
      Town: "Brno",
      Postcode: "602 00",
    });
    await app.tick(/can lose value/);
    await app.tap("Open account");
  });

  await test.step("staff import the payment of the QR code on the screen", async () => {
    await app.fill({ Amount: "10000" });
    const { variableSymbol } = await client.call(investEndpoints.getAccount);
    await expect
      .poll(() => scanScreen(app))
      .toBe(`SPD*1.0*ACC:${DEV_SETTINGS.BANK_ACCOUNT_IBAN}*AM:10000.00*CC:CZK*X-VS:${variableSymbol}`);
    const statement = await createNextStatement(operator, server.clock.today(), [
      { variableSymbol, amountHaler: 1_000_000 },
    ]);
    await staffApp.openAs(operator, "/staff/operations");
    await staffApp.tap(/^Bank statement/);
    await staffApp.chooseFile("Choose a file", statement);
    await staffApp.tap("Import");
  });

  await test.step("staff import the next day's prices", async () => {
    await staffApp.tap(/^Funds and prices/);
    advanceDays(server, 1);
    await staffApp.chooseFile(
      "Choose a file",
      createPricesFile([server.clock.today()], () => 100),
    );
    await staffApp.tap("Import");
    await expect(staffApp.text(/We pay 10,000\sCZK/)).toBeVisible();
  });

  await test.step("the client adds a payout account and withdraws", async () => {
    await app.open("/invest");
    await app.tap(/^Withdraw or close/);
    await app.tap(/^Payout account/);
    await app.fill({ "Account number or IBAN": "19-2000145399/0800", Password: PASSWORD });
    await app.tap("Save account");
    await expect(app.text("••••5399/0800")).toBeVisible();
    await app.fill({ "Amount to withdraw": "4000" });
    await app.tap("Withdraw");
    await confirmDialog(app, "Withdraw");
    await expect(app.text(/We will sell about 4,000\sCZK/)).toBeVisible();
  });

  await test.step("staff pay the proceeds", async () => {
    await tradeNextDay(server);
    await staffApp.tap(/^Payout run/);
    await staffApp.tap("Create bank files");
    const paymentFile = await staffApp.downloadFile("Download file 1");
    expect(String(paymentFile.bytes)).toContain(" 19-2000145399 400000 ");
    await staffApp.tap("Confirm as sent");
    await confirmDialog(staffApp, "Confirm as sent");
    await expect(staffApp.text("Nothing to pay")).toBeVisible();
  });

  await app.open("/notifications");
  await expect(app.text(/4,000\sCZK will reach your account/)).toBeVisible();
});
