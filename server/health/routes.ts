import { adviceRules } from "@/content/health";
import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { healthEndpoints as endpoints } from "@/shared/health";
import { buildHealthReport } from "@/shared/health/report";
import { addAsset, removeAsset, updateAsset } from "./assets";
import { findFinances, loadFinances } from "./finances";
import { saveProfile } from "./save-profile";

export const health: Subject = {
  routes: [
    route(endpoints.profile, async (call) => (await findFinances(call, call.user.id))?.profile ?? null),
    route(endpoints.saveProfile, (call) => saveProfile(call, call.user.id, call.body)),
    route(endpoints.report, async (call) =>
      buildHealthReport(await loadFinances(call, call.user.id), adviceRules, call),
    ),
    route(endpoints.addAsset, (call) => addAsset(call, call.user.id, call.body)),
    route(endpoints.updateAsset, (call) => updateAsset(call, call.user.id, call.params.id, call.body)),
    route(endpoints.removeAsset, (call) => removeAsset(call, call.user.id, call.params.id)),
  ],
};
