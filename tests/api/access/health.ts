import type { Actor } from "@/dev/actor";
import { healthEndpoints } from "@/shared/health";
import { defineAccessCase } from "@/tests/api/access-case";

const CAR = { kind: "car", label: "Fabia", valueCzk: 150_000 } as const;

async function createAssetParams(owner: Actor) {
  const { id } = await owner.call(healthEndpoints.addAsset, { body: CAR });
  return { id };
}

export const accessCases = [
  defineAccessCase(healthEndpoints.updateAsset, async (owner) => ({
    params: await createAssetParams(owner),
    body: CAR,
  })),
  defineAccessCase(healthEndpoints.removeAsset, async (owner) => ({
    params: await createAssetParams(owner),
  })),
];
