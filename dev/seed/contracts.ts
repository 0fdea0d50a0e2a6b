import {
  claimRecord,
  confirmContract,
  FLAT_ANSWERS,
  requestContract,
  uploadContract,
} from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { contractEndpoints } from "@/shared/contracts";
import { queueEndpoints } from "@/shared/queue";
import type { SeedContext, SeedStep } from "./context";

async function createPublishedContracts({ stack, tereza, adviser }: SeedContext): Promise<void> {
  for (const name of ["pension", "flat"] as const) {
    const { id } = await confirmContract(
      tereza,
      await uploadContract(tereza, [await renderSample(name, stack.clock.today())]),
    );
    if (name === "flat")
      await tereza.call(contractEndpoints.saveRatingAnswers, {
        params: { id },
        body: { answers: FLAT_ANSWERS },
      });
    await adviser.call(queueEndpoints.publish, await claimRecord(stack, adviser, id));
  }
}

async function createWaitingWork({ stack, martin }: SeedContext): Promise<void> {
  await uploadContract(martin, [
    await renderSample("life", stack.clock.today(), { holder: martin.user.fullName }),
  ]);
  await requestContract(martin, { contractNumber: "4410027781" });
}

export const contractSeedSteps: SeedStep[] = [
  { daysAgo: 12, run: createPublishedContracts },
  { daysAgo: 1, run: createWaitingWork },
];
