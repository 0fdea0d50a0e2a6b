import type { Panel } from "@/dev/page";
import type { Stack } from "@/dev/stack";
import type { FileContent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { photographDocument, scanDocument } from "./capture";
import { renderLockedSample, renderSample, type SampleName, SAMPLES } from "./samples";

const downloads: Record<string, (stack: Stack) => Promise<FileContent>> = {
  ...Object.fromEntries(
    Object.keys(SAMPLES).map((name) => [
      name,
      ({ clock }: Stack) => renderSample(name as SampleName, clock.today()),
    ]),
  ),
  "car-photo": async ({ clock }) =>
    found((await photographDocument(await renderSample("car", clock.today()), 1))[0]),
  "flat-scan": async ({ clock }) => scanDocument(await renderSample("flat", clock.today()), 1),
  locked: renderLockedSample,
};

export const contractPanels: Panel[] = [
  {
    title: "Sample contracts",
    downloads,
    html: () =>
      `Download one, then upload it under Contracts, Add contract: ${Object.keys(downloads)
        .map((key) => `<a href="/downloads/${key}">${key}</a>`)
        .join(" · ")}`,
  },
];
