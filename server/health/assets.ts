import { and, eq, ne, type SQL } from "drizzle-orm";
import { assets } from "@/drizzle/schema/health";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { found } from "@/shared/core/refusal";
import {
  type Asset,
  type AssetInput,
  type AssetKind,
  requireRoomForAsset,
  requireSameCategory,
} from "@/shared/health/assets";
import { saveSnapshot } from "./snapshot";

const SHOWN = { id: assets.id, kind: assets.kind, label: assets.label, valueCzk: assets.valueCzk };

function isOwned(userId: string, id?: string): SQL | undefined {
  return and(eq(assets.userId, userId), eq(assets.owned, true), id ? eq(assets.id, id) : undefined);
}

export async function loadAsset({ db }: Scope, userId: string, id: string): Promise<Asset> {
  return found((await db.select(SHOWN).from(assets).where(isOwned(userId, id)))[0]);
}

export async function addAsset(scope: Scope, userId: string, input: AssetInput): Promise<Asset> {
  await lockUser(scope, userId);
  requireRoomForAsset(await scope.db.$count(assets, isOwned(userId)));
  const [asset] = await scope.db
    .insert(assets)
    .values({ ...input, userId, createdAt: scope.now })
    .returning(SHOWN);
  await saveSnapshot(scope, userId);
  return found(asset);
}

export async function updateAsset(
  scope: Scope,
  userId: string,
  id: string,
  input: AssetInput,
): Promise<Asset> {
  await lockUser(scope, userId);
  requireSameCategory((await loadAsset(scope, userId, id)).kind, input.kind);
  await scope.db.update(assets).set(input).where(isOwned(userId, id));
  await saveSnapshot(scope, userId);
  return { id, ...input };
}

export async function removeAsset(scope: Scope, userId: string, id: string): Promise<void> {
  await lockUser(scope, userId);
  found((await scope.db.delete(assets).where(isOwned(userId, id)).returning(SHOWN))[0]);
  await saveSnapshot(scope, userId);
}

/** Follows the answer to "do you own a home?" or "a car?". Yes makes the first one, or brings back what no hid. */
export async function setOwnership(
  { db, now }: Scope,
  userId: string,
  kind: AssetKind,
  owned: boolean,
): Promise<void> {
  const isAlike = and(eq(assets.userId, userId), (kind === "car" ? eq : ne)(assets.kind, "car"));
  if (owned && (await db.$count(assets, and(isAlike, isOwned(userId))))) return;
  const { rowCount } = await db.update(assets).set({ owned }).where(isAlike);
  if (owned && !rowCount) await db.insert(assets).values({ userId, kind, createdAt: now });
}
