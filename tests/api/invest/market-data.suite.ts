import { describe, expect, test } from "vitest";
import { createCsvFile, createDividendFile, createPricesFile, importMarketFile } from "@/dev/invest/market";
import { investEndpoints, operationsEndpoints } from "@/shared/invest";
import { listTransactions, listUnits, operator, runScheduledWorkOn, server } from "@/tests/api/money-server";
import { createInvestor, investDeposit, tradeNextDay } from "@/tests/support/invest";

// The clock starts on Thursday 7 January 2027. `createInvestor` invests a deposit on 8 January at 100 CZK a unit,
// so 10,000 CZK buys 40, 10, 35 and 15 units.

describe("market data", () => {
  function importPrices(date: string, price: number, mode = "import") {
    return operator.call(operationsEndpoints.importMarketData, {
      files: [createPricesFile([date], () => price)],
      body: { mode },
    });
  }

  test("a preview stores nothing", async () => {
    expect(await importPrices("2027-01-06", 100, "preview")).toMatchObject({
      kind: "prices",
      changedRowCount: 4,
    });

    expect((await operator.call(operationsEndpoints.getOverview)).pricesOn).toBeNull();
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

  const file = await operator.call(operationsEndpoints.downloadOrders, { params: { date: "2027-01-11" } });

  expect(new TextDecoder().decode(file.bytes).trim().split("\r\n")).toEqual([
    "Datum;Symbol;ISIN;Směr;Počet kusů;Cena;Částka",
    "2027-01-11;FIRM;XX0000000045;prodej;1;100;100,00",
    "2027-01-11;STAT;XX0000000037;prodej;2,5;100;250,00",
    "2027-01-11;SVET;XX0000000011;nákup;3;100;300,00",
    "2027-01-11;TRHY;XX0000000029;nákup;0,5;100;50,00",
  ]);
});

describe("dividends", () => {
  async function importDividend() {
    await importMarketFile(operator, createDividendFile("SVET", "2027-01-08", "2027-01-20", 2.5));
  }

  test("a dividend is booked once, on the units held on its record date", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await investDeposit(server, investor, 5000);
    await importDividend();

    await runScheduledWorkOn("2027-01-20");
    await importDividend();

    expect(await listTransactions(investor, "dividend")).toMatchObject([
      { symbol: "SVET", cashHaler: 10_000, date: "2027-01-20" },
    ]);
  });

  test("a dividend buys the same fund at the next price", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    server.clock.moveTo("2027-01-20");
    await importDividend();

    await tradeNextDay(server);

    expect(await listUnits(investor)).toEqual([41, 10, 35, 15]);
  });

  test("a dividend that arrives after closing is paid out", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000, hasPayoutAccount: true });
    await investor.call(investEndpoints.closeAccount);
    await tradeNextDay(server);
    server.clock.moveTo("2027-01-20");
    await importDividend();

    await tradeNextDay(server);

    expect(await investor.getAccount()).toMatchObject({ valueCzk: 0, payingHaler: 1_010_000 });
  });

  test("a corrected record date replaces the announced dividend", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await importMarketFile(operator, createDividendFile("SVET", "2027-01-11", "2027-01-20", 2.5));
    await tradeNextDay(server);

    await importDividend();
    await runScheduledWorkOn("2027-01-20");

    expect(await listTransactions(investor, "dividend")).toHaveLength(1);
  });

  test("a booked dividend cannot be imported again with another record date", async () => {
    await createInvestor(server, { depositCzk: 10_000 });
    server.clock.moveTo("2027-01-20");
    await importDividend();

    await expect(
      importMarketFile(operator, createDividendFile("SVET", "2027-01-11", "2027-01-20", 2.5)),
    ).rejects.toThrow("cannot change");
  });
});
