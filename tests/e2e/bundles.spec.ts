import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join, relative } from "node:path";
import { expect, test } from "@playwright/test";
import { LOGINS } from "@/dev/seed/context";
import { DEV_SETTINGS, PASSWORD } from "@/dev/settings";

function readFiles(directory: string, namePattern: RegExp) {
  const paths = readdirSync(directory, { recursive: true, encoding: "utf8" }).filter((path) =>
    namePattern.test(path),
  );
  expect(paths, `${directory} has no file that matches ${namePattern}`).not.toEqual([]);
  return paths.map((path) => readFileSync(join(directory, path), "utf8"));
}

/** ASCII strings that exist only in dev/. Minification leaves them unchanged. */
function listDevStrings() {
  const sampleCards = readFiles("dev/rate-cards", /\.json$/).flatMap((content) => JSON.parse(content));
  return [
    PASSWORD,
    ...Object.values(LOGINS),
    DEV_SETTINGS.AUTH_SECRET,
    DEV_SETTINGS.BANK_ACCOUNT_IBAN,
    ...sampleCards.map(({ providerEmail }) => providerEmail),
  ];
}

test("the server build is made only of production directories", () => {
  const sourcePaths = readFiles("dist/server", /\.map$/).flatMap((content) => JSON.parse(content).sources);

  const directories = sourcePaths.map((path) => relative(".", join("dist/server", path)).split(/[/\\]/)[0]);

  expect(new Set(directories)).toEqual(new Set(["content", "drizzle", "server", "shared"]));
});

for (const directory of ["dist/server", "dist/web", "dist/phones"]) {
  test(`${directory} has no test login, setting or sample data`, () => {
    test.skip(directory === "dist/phones" && !existsSync(directory), "`npm run build:phones` has not run");
    const code = readFiles(directory, /\.m?js$/).join();

    expect(listDevStrings().filter((text) => code.includes(text))).toEqual([]);
  });
}
