import { financialProfiles } from "@/drizzle/schema/health";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import type { FinancialProfile, ProfileInput } from "@/shared/health/profile";
import { setOwnership } from "./assets";
import { findFinances, loadFinances } from "./finances";
import { saveSnapshot } from "./snapshot";

export async function saveProfile(
  scope: Scope,
  userId: string,
  input: ProfileInput,
): Promise<FinancialProfile> {
  const { age, ownsHome, homeKind, ownsCar, ...figures } = input;
  await lockUser(scope, userId);
  const answers = { ...figures, updatedAt: scope.now };
  const withAge = { ...answers, age, ageOn: scope.today };
  // An age that is only confirmed keeps its day, or someone who saves often would never grow older.
  const isSameAge = (await findFinances(scope, userId))?.profile.age === age;
  await scope.db
    .insert(financialProfiles)
    .values({ userId, ...withAge })
    .onConflictDoUpdate({ target: financialProfiles.userId, set: isSameAge ? answers : withAge });
  await setOwnership(scope, userId, homeKind, ownsHome);
  await setOwnership(scope, userId, "car", ownsCar);
  await saveSnapshot(scope, userId);
  return (await loadFinances(scope, userId)).profile;
}
