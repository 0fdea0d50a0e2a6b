import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { sum } from "@/shared/core/money";

const SCRIPT_DIRECTORY = "dist/web/_expo/static/js/web";

export const MAX_INITIAL_SCRIPT_KB = 600;
export const ROUTER_CHUNK_URL = /router-root/;

function getGzippedKb(fileNames: string[]): number {
  return sum(fileNames.map((name) => gzipSync(readFileSync(join(SCRIPT_DIRECTORY, name))).length)) / 1000;
}

/** Gzipped sizes of the scripts that index.html references and of all scripts. */
export function getScriptSizes(): { initialKb: number; totalKb: number } {
  const html = readFileSync("dist/web/index.html", "utf8");
  const fileNames = readdirSync(SCRIPT_DIRECTORY).filter((name) => name.endsWith(".js"));
  return {
    initialKb: getGzippedKb(fileNames.filter((name) => html.includes(name))),
    totalKb: getGzippedKb(fileNames),
  };
}
