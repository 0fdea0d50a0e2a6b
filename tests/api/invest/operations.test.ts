import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { type BankRow, createStatementFile, importStatementFile, runPayouts } from "@/dev/invest/bank";
import { createCsvFile, createDividendFile, createPricesFile, importMarketFile } from "@/dev/invest/market";
import { DEV_SETTINGS } from "@/dev/settings";
import { investEndpoints, operationsEndpoints as endpoints } from "@/shared/invest";
import { payoutEndpoints } from "@/shared/payouts";
import { queueEndpoints } from "@/shared/queue";
import {
  createInvestor,
  getOperator,
  importBankRows,
  investDeposit,
  CLIENT_IBAN,
  tradeNextDay,
} from "@/tests/support/invest";
import { createMoneyServer } from "./money-server";

const server = createMoneyServer();
let operator: Actor;

beforeAll(async () => {
  operator = await getOperator(server);
});

function importStatement(openingOn: string, closingOn: string, openingHaler: number, rows: BankRow[] = []) {
  return importStatementFile(operator, createStatementFile({ openingOn, closingOn, openingHaler }, rows));
}

function listKinds(report) {
  return report.kinds.map(({ kind }) => kind);
}

async function listPaymentItems() {
  const { items } = await operator.call(queueEndpoints.list, { query: {} });
  return items.filter((item) => item.kind === "payment");
}

describe("identifying statement rows", () => {
  async function createDepositor() {
    const investor = await createInvestor(server);
    return {
      createRow: (bookedOn: string) => ({
        variableSymbol: investor.variableSymbol,
        amountHaler: 100_000,
        bookedOn,
      }),
      getContributions: async () => (await investor.getAccount()).contributionsCzk,
    };
  }

  test("a preview books nothing", async () => {
    const { createRow, getContributions } = await createDepositor();
    const file = createStatementFile({ openingOn: "2027-01-04", closingOn: "2027-01-04", openingHaler: 0 }, [
      createRow("2027-01-04"),
    ]);

    const report = await operator.call(endpoints.importStatement, {
      files: [file],
      body: { mode: "preview" },
    });

    expect(report.kinds).toEqual([{ kind: "deposit", count: 1, amountHaler: 100_000 }]);
    expect(await getContributions()).toBe(0);
  });

  test("two identical payments count once each when their statement is imported twice in parallel", async () => {
    const { createRow, getContributions } = await createDepositor();
    const rows = [createRow("2027-01-04"), createRow("2027-01-04")];

    await Promise.all([
      importStatement("2027-01-04", "2027-01-04", 0, rows),
      importStatement("2027-01-04", "2027-01-04", 0, rows),
    ]);

    expect(await getContributions()).toBe(2000);
  });

  test("an overlapping statement adds only its new rows", async () => {
    const { createRow, getContributions } = await createDepositor();
    await importStatement("2027-01-04", "2027-01-05", 0, [createRow("2027-01-04"), createRow("2027-01-05")]);

    await importStatement("2027-01-05", "2027-01-06", 100_000, [
      createRow("2027-01-05"),
      createRow("2027-01-05"),
      createRow("2027-01-06"),
    ]);

    expect(await getContributions()).toBe(4000);
  });

  test("identical payments in two consecutive statements of one day count once each", async () => {
    const { createRow, getContributions } = await createDepositor();
    const row = createRow("2027-01-04");
    await importStatement("2027-01-04", "2027-01-04", 0, [row]);
    await importStatement("2027-01-04", "2027-01-04", 100_000, [row]);
    expect(await getContributions()).toBe(2000);

    await importStatement("2027-01-04", "2027-01-04", 100_000, [row]);
    await importStatement("2027-01-04", "2027-01-04", 0, [row, row]);

    expect(await getContributions()).toBe(2000);
  });

  test("a statement dated in the future is refused", async () => {
    await expect(importStatement("2027-01-07", "2027-01-08", 0)).rejects.toMatchObject({ status: 422 });
  });
});

describe("gaps between statements", () => {
  test("a jump in the balance is reported", async () => {
    await importStatement("2027-01-04", "2027-01-04", 0);

    const { gaps } = await importStatement("2027-01-05", "2027-01-06", 700);

    expect(gaps).toEqual([{ after: "2027-01-04", before: "2027-01-05", differenceHaler: 700 }]);
  });

  test("a missing working day is reported until its statement is imported", async () => {
    await importStatement("2027-01-04", "2027-01-04", 0);
    expect((await importStatement("2027-01-06", "2027-01-06", 0)).gaps).toHaveLength(1);

    expect((await importStatement("2027-01-05", "2027-01-05", 0)).gaps).toEqual([]);
  });

  test("a holiday and a weekend are no gap", async () => {
    await importStatement("2026-12-31", "2026-12-31", 0);

    expect((await importStatement("2027-01-04", "2027-01-04", 0)).gaps).toEqual([]);
  });
});

test("a custodian transfer that carries a client's symbol is not a deposit", async () => {
  const { variableSymbol } = await createInvestor(server);

  const report = await importBankRows(server, [
    { variableSymbol, amountHaler: 100_000, iban: DEV_SETTINGS.CUSTODIAN_IBAN },
  ]);

  expect(listKinds(report)).toEqual(["custodian"]);
});

describe("unmatched payments", () => {
  const UNKNOWN_PAYMENT = { variableSymbol: "777", amountHaler: 123_456, iban: CLIENT_IBAN };

  async function claimPayment(row: BankRow, adviser = operator) {
    await importBankRows(server, [row]);
    const [{ id }] = await listPaymentItems();
    await adviser.call(queueEndpoints.claim, { params: { id } });
    return { id };
  }

  test("a payment of 499.99 CZK goes to the queue", async () => {
    const { variableSymbol } = await createInvestor(server);

    const params = await claimPayment({ variableSymbol, amountHaler: 49_999 });

    expect(await operator.call(endpoints.getPayment, { params })).toMatchObject({ reason: "belowMinimum" });
  });

  test("a payment to a closed account goes to the queue", async () => {
    const investor = await createInvestor(server);
    await investor.call(investEndpoints.closeAccount);

    const params = await claimPayment({ variableSymbol: investor.variableSymbol, amountHaler: 100_000 });

    expect(await operator.call(endpoints.getPayment, { params })).toMatchObject({ reason: "closedAccount" });
  });

  test("a payment without a symbol suggests the account that its payer has deposited to", async () => {
    const { variableSymbol } = await createInvestor(server, { depositCzk: 1000 });

    const params = await claimPayment({ amountHaler: 100_000, iban: CLIENT_IBAN });

    expect((await operator.call(endpoints.getPayment, { params })).suggestedSymbol).toBe(variableSymbol);
  });

  test("parallel assignments book one deposit", async () => {
    const investor = await createInvestor(server);
    const input = {
      params: await claimPayment(UNKNOWN_PAYMENT),
      body: { variableSymbol: `00 ${investor.variableSymbol}` },
    };

    await Promise.allSettled([
      operator.call(endpoints.assignPayment, input),
      operator.call(endpoints.assignPayment, input),
    ]);

    expect((await investor.getAccount()).recentTransactions).toMatchObject([
      { type: "deposit", cashHaler: 123_456 },
    ]);
  });

  test("an adviser cannot assign a payment to their own account", async () => {
    const investor = await createInvestor(server);
    const adviser = await server.makeAdviser(investor);
    const params = await claimPayment(UNKNOWN_PAYMENT, adviser);

    await expect(adviser.call(endpoints.assignPayment, { params, body: investor })).rejects.toMatchObject({
      code: "own_account",
    });
  });

  test("a refund goes to the payer's account", async () => {
    await operator.call(endpoints.refundPayment, { params: await claimPayment(UNKNOWN_PAYMENT) });

    const [file] = await runPayouts(operator);

    expect(Buffer.from(file.bytes).toString()).toMatch(/ 1230000000 123456 9\d{9} 08000000 /);
  });

  test("a refunded payment cannot also be assigned", async () => {
    const { variableSymbol } = await createInvestor(server);
    const params = await claimPayment(UNKNOWN_PAYMENT);
    await operator.call(endpoints.refundPayment, { params });

    await expect(
      operator.call(endpoints.assignPayment, { params, body: { variableSymbol } }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test("a payment with a client's symbol cannot be kept by the operator", async () => {
    const { variableSymbol } = await createInvestor(server);
    const params = await claimPayment({ variableSymbol, amountHaler: 40_000 });

    await expect(operator.call(endpoints.keepPayment, { params })).rejects.toMatchObject({
      code: "client_payment",
    });
  });

  test("a reversal removes the payment from the queue", async () => {
    await importBankRows(server, [
      UNKNOWN_PAYMENT,
      { ...UNKNOWN_PAYMENT, amountHaler: -123_456, isReversal: true },
    ]);

    expect(await listPaymentItems()).toEqual([]);
  });

  test("a reversal cancels the payment's waiting refund", async () => {
    await operator.call(endpoints.refundPayment, { params: await claimPayment(UNKNOWN_PAYMENT) });

    await importBankRows(server, [{ ...UNKNOWN_PAYMENT, amountHaler: -123_456, isReversal: true }]);

    expect((await operator.call(payoutEndpoints.previewRun, { query: {} })).total.count).toBe(0);
  });
});

describe("reversed deposits", () => {
  function importReversal({ variableSymbol }, amountHaler: number) {
    return importBankRows(server, [
      { variableSymbol, amountHaler: -amountHaler, iban: CLIENT_IBAN, isReversal: true },
    ]);
  }

  test("an uninvested deposit is removed without a trade", async () => {
    const investor = await createInvestor(server);
    await importBankRows(server, [
      { variableSymbol: investor.variableSymbol, amountHaler: 100_000, iban: CLIENT_IBAN },
    ]);

    await importReversal(investor, 100_000);
    await tradeNextDay(server);

    const { items } = await investor.call(investEndpoints.listTransactions, { query: {} });
    expect(items.map((item) => item.type)).toEqual(["reversal", "deposit"]);
  });

  test("the loss on an invested deposit is the operator's", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await investDeposit(server, investor, 5000);

    await importReversal(investor, 500_000);
    await tradeNextDay(server, { worldShares: 90 });

    expect(await investor.getAccount()).toMatchObject({ valueCzk: 9600, contributionsCzk: 10_000 });
    expect((await operator.call(endpoints.getOverview)).shortfallHaler).toBe(20_000);
  });

  test("a deposit that is imported after its reversal is reversed", async () => {
    const investor = await createInvestor(server);
    const { variableSymbol } = investor;
    await importStatement("2027-01-06", "2027-01-06", 100_000, [
      { variableSymbol, amountHaler: -100_000, isReversal: true },
    ]);

    await importStatement("2027-01-05", "2027-01-05", 0, [{ variableSymbol, amountHaler: 100_000 }]);

    expect((await investor.getAccount()).valueCzk).toBe(0);
  });
});

describe("market data", () => {
  function importPrices(date: string, price: number, mode = "import") {
    return operator.call(endpoints.importMarketData, {
      files: [createPricesFile([date], () => price)],
      body: { mode },
    });
  }

  test("a preview stores nothing", async () => {
    expect(await importPrices("2027-01-06", 100, "preview")).toMatchObject({
      kind: "prices",
      changedRowCount: 4,
    });

    expect((await operator.call(endpoints.getOverview)).pricesOn).toBeNull();
  });

  test("a repeated import changes nothing", async () => {
    await importPrices("2027-01-06", 100.5);

    expect(await importPrices("2027-01-06", 100.5)).toMatchObject({ rowCount: 4, changedRowCount: 0 });
  });

  test("a jump of more than 15 per cent needs confirmation", async () => {
    await importPrices("2027-01-05", 100);

    await expect(importPrices("2027-01-06", 115.01)).rejects.toMatchObject({ code: "outliers_unconfirmed" });
    expect((await importPrices("2027-01-06", 115.01, "importWithOutliers")).outliers[0].percent).toBe(15.01);
  });

  test("a price that a trade has used cannot change", async () => {
    await createInvestor(server, { depositCzk: 1000 });

    await expect(importPrices("2027-01-08", 101)).rejects.toThrow("are final");
  });

  test("a booked dividend cannot change", async () => {
    await importPrices("2027-01-06", 100);
    await importMarketFile(operator, createDividendFile("SVET", "2027-01-06", "2027-01-07", 1));

    await expect(
      importMarketFile(operator, createDividendFile("SVET", "2027-01-06", "2027-01-07", 2)),
    ).rejects.toThrow("cannot change");
  });

  test("a traded fund cannot be replaced", async () => {
    await createInvestor(server, { depositCzk: 1000 });
    const file = createCsvFile([
      ["Symbol", "ISIN", "Name", "Asset class", "Yearly cost"],
      ["NEW", "XX0000000052", "Another fund", "World shares", 0.1],
    ]);

    await expect(importMarketFile(operator, file)).rejects.toThrow("an ISIN cannot change");
  });

  test.each([
    ["a future date", [["SVET", "2027-01-08", 100]], "Line 2: the date is in the future"],
    ["an unknown symbol", [["NONE", "2027-01-07", 100]], "Line 2: there is no fund NONE"],
    ["a date that lacks a fund", [["SVET", "2027-01-07", 100]], "FIRM has no price"],
    [
      "two prices for one fund and date",
      [
        ["SVET", "2027-01-07", 100],
        ["SVET", "2027-01-07", 101],
      ],
      "Line 3: it contradicts line 2",
    ],
  ])("a price file with %s is refused", async (_variant, rows, expected) => {
    await expect(
      importMarketFile(operator, createCsvFile([["Symbol", "Datum", "Cena"], ...rows])),
    ).rejects.toThrow(expected);
  });
});

test("the day's orders net one client's buys against another's sales", async () => {
  const seller = await createInvestor(server, { depositCzk: 10_000, hasPayoutAccount: true });
  await seller.call(investEndpoints.withdraw, { body: { amountCzk: 1000 } });
  await createInvestor(server, { depositCzk: 1000, modelId: "dynamic" });

  const file = await operator.call(endpoints.downloadOrders, { params: { date: "2027-01-11" } });

  expect(new TextDecoder().decode(file.bytes).trim().split("\r\n")).toEqual([
    "Datum;Symbol;ISIN;Směr;Počet kusů;Cena;Částka",
    "2027-01-11;FIRM;XX0000000045;prodej;1;100;100,00",
    "2027-01-11;STAT;XX0000000037;prodej;2,5;100;250,00",
    "2027-01-11;SVET;XX0000000011;nákup;3;100;300,00",
    "2027-01-11;TRHY;XX0000000029;nákup;0,5;100;50,00",
  ]);
});
