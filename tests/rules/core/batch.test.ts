import { setImmediate } from "node:timers/promises";
import { expect, test, vi } from "vitest";
import { batchByUser, batchLookups } from "@/server/core/batch";

function createLoader() {
  return vi.fn(async (keys: string[]) => new Map(keys.map((key) => [key, key.toUpperCase()])));
}

test("concurrent lookups share one load", async () => {
  const loadValues = createLoader();

  const values = await Promise.all(["a", "b"].map(batchLookups(loadValues)));

  expect(values).toEqual(["A", "B"]);
  expect(loadValues).toHaveBeenCalledOnce();
});

test("a burst is split into batches of ten", async () => {
  const loadValues = createLoader();
  const keys = [..."abcdefghijkl"];

  const values = await Promise.all(keys.map(batchLookups(loadValues)));

  expect(values.join("")).toBe("ABCDEFGHIJKL");
  expect(loadValues.mock.calls).toEqual([[keys.slice(0, 10)], [["k", "l"]]]);
});

test("a lookup does not join a load that has already started", async () => {
  const findValue = batchLookups(createLoader().mockReturnValueOnce(new Promise(() => {})));
  void findValue("a");
  await setImmediate();

  expect(await findValue("a")).toBe("A");
});

test("a failed load does not affect later lookups", async () => {
  const findValue = batchLookups(createLoader().mockRejectedValueOnce(new Error("Connection lost")));
  await expect(findValue("a")).rejects.toThrow("Connection lost");

  expect(await findValue("a")).toBe("A");
});

test("each user receives only their own rows of a shared query", async () => {
  const rows = [{ userId: "a" }, { userId: "b" }, { userId: "a" }];
  const loadRows = batchByUser(() => ({ execute: async () => rows }));
  const db = {};

  const rowsByUser = await Promise.all(["a", "b", "c"].map((userId) => loadRows(db, userId)));

  expect(rowsByUser).toEqual([[rows[0], rows[2]], [rows[1]], []]);
});

test("a transaction does not share a query with the pool", async () => {
  const execute = vi.fn(async () => []);
  const loadRows = batchByUser(() => ({ execute }));
  const [poolDb, transactionDb] = [{}, {}];

  await Promise.all([loadRows(poolDb, "a"), loadRows(transactionDb, "b")]);

  expect(execute.mock.calls).toEqual([[{ ids: ["a"] }], [{ ids: ["b"] }]]);
});
