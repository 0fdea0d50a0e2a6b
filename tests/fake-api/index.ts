import { readdirSync } from "node:fs";
import { jest } from "@jest/globals";
import { FakeApi } from "./fake-api";

export function newFakeApi() {
  const files = readdirSync("tests/fake-api/subjects").filter((name) => name.endsWith(".ts"));
  return new FakeApi(files.flatMap((name) => jest.requireActual(`./subjects/${name}`).routes ?? []));
}
