import { randomUUID } from "node:crypto";
import { adviceRules } from "@/content/health";
import {
  assessHealth,
  type Asset,
  categoryFor,
  type Cover,
  healthEndpoints as endpoints,
  profileNeeded,
} from "@/shared/health";
import { ownership } from "@/shared/health/assets";
import { buildHealthReport } from "@/shared/health/report";
import { type FakeApi, fakeRoute, getOwnRow } from "@/tests/fake-api/fake-api";

export function financesOf(api: FakeApi, userId: string) {
  const answers = api.table<object>("profiles").get(userId);
  if (!answers) throw profileNeeded();
  const assets = api.rowsOf<Asset>("assets", userId);
  const covers = api
    .rowsOf<Cover>("policies", userId)
    .filter(({ status }) => ["pending", "active"].includes(status));
  return {
    profile: { ...answers, ...ownership(assets) },
    assets,
    covers,
    history: api.rowsOf("snapshots", userId),
  };
}

export function saveSnapshot(api: FakeApi, userId: string) {
  api
    .table("snapshots")
    .set(userId + api.today, { userId, date: api.today, score: assessHealth(financesOf(api, userId)).score });
}

export function addAsset(api: FakeApi, userId: string, details: Partial<Asset>): Asset {
  const asset = { id: randomUUID(), userId, label: null, valueCzk: null, ...details };
  api.table("assets").set(asset.id, asset);
  return asset;
}

export const routes = [
  fakeRoute(endpoints.profile, ({ api, user }) =>
    api.table("profiles").has(user.id) ? financesOf(api, user.id).profile : null,
  ),
  fakeRoute(endpoints.saveProfile, ({ api, user, body }) => {
    api.table("profiles").set(user.id, { ...body, updatedAt: api.now });
    for (const [kind, owned] of [
      [body.homeKind, body.ownsHome],
      ["car", body.ownsCar],
    ]) {
      const alike = api
        .rowsOf<Asset>("assets", user.id)
        .filter((asset) => categoryFor(asset.kind) === categoryFor(kind));
      if (owned && alike.length === 0) addAsset(api, user.id, { kind });
      if (!owned) for (const { id } of alike) api.table("assets").delete(id);
    }
    saveSnapshot(api, user.id);
    return financesOf(api, user.id).profile;
  }),
  fakeRoute(endpoints.report, (call) =>
    buildHealthReport(financesOf(call.api, call.user.id), adviceRules, call),
  ),
  fakeRoute(endpoints.addAsset, ({ api, user, body }) => addAsset(api, user.id, body)),
  fakeRoute(endpoints.updateAsset, (call) => Object.assign(getOwnRow(call, "assets"), call.body)),
  fakeRoute(
    endpoints.removeAsset,
    (call) => void call.api.table("assets").delete(getOwnRow(call, "assets").id),
  ),
];
