import { describe, expect, test } from "vitest";
import { createStatementFile } from "@/dev/invest/bank";
import { DEV_SETTINGS } from "@/dev/settings";
import { operationsEndpoints } from "@/shared/invest";
import { importStatement, operator, server } from "@/tests/api/money-server";
import { createInvestor, importBankRows } from "@/tests/support/invest";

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

    const report = await operator.call(operationsEndpoints.importStatement, {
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

  test("a whole day that nets to zero adds nothing to its already imported last part", async () => {
    const { createRow, getContributions } = await createDepositor();
    await importStatement("2027-01-04", "2027-01-04", 100_000);
    await importStatement("2027-01-05", "2027-01-05", 0, [createRow("2027-01-05")]);

    await importStatement("2027-01-05", "2027-01-05", 100_000, [
      { amountHaler: -100_000 },
      createRow("2027-01-05"),
    ]);

    expect(await getContributions()).toBe(1000);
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

  test("the missing rest of a day is reported when the next statement opens on that day", async () => {
    await importStatement("2027-01-04", "2027-01-05", 0, [{ amountHaler: 100 }]);

    const { gaps } = await importStatement("2027-01-05", "2027-01-06", 800);

    expect(gaps).toMatchObject([{ after: "2027-01-05", differenceHaler: 700 }]);
  });

  test("a missing middle part of a day is reported", async () => {
    await importStatement("2027-01-04", "2027-01-04", 0);
    await importStatement("2027-01-05", "2027-01-05", 0, [{ amountHaler: 100 }]);
    await importStatement("2027-01-05", "2027-01-05", 800, [{ amountHaler: 200 }]);

    const { gaps } = await importStatement("2027-01-06", "2027-01-06", 1000);

    expect(gaps).toEqual([{ after: "2027-01-05", before: "2027-01-06", differenceHaler: 700 }]);
  });

  test("identical rows in parts that are out of order are a gap until the whole day is imported", async () => {
    const row = { amountHaler: 100 };
    await importStatement("2027-01-05", "2027-01-05", 100, [row]);
    expect((await importStatement("2027-01-05", "2027-01-05", 0, [row])).gaps).toHaveLength(1);

    expect((await importStatement("2027-01-05", "2027-01-05", 0, [row, row])).gaps).toEqual([]);
  });

  test("a morning's statement that is imported after the whole day opens no gap", async () => {
    await importStatement("2027-01-05", "2027-01-05", 0, [{ amountHaler: 100 }, { amountHaler: 200 }]);
    await importStatement("2027-01-06", "2027-01-06", 300);

    expect((await importStatement("2027-01-05", "2027-01-05", 0, [{ amountHaler: 100 }])).gaps).toEqual([]);
  });
});

test("a custodian transfer that carries a client's symbol is not a deposit", async () => {
  const { variableSymbol } = await createInvestor(server);

  const report = await importBankRows(server, [
    { variableSymbol, amountHaler: 100_000, iban: DEV_SETTINGS.CUSTODIAN_IBAN },
  ]);

  expect(report.kinds).toMatchObject([{ kind: "custodian" }]);
});
