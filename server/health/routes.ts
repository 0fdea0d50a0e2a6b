import { adviceRules } from "@/content/health";
import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { healthEndpoints as endpoints } from "@/shared/health";
import { buildHealthReport } from "@/shared/health/report";
import { addAsset, removeAsset, updateAsset } from "./assets";
import { findFinances, loadFinances } from "./finances";
import { saveProfile } from "./save-profile";

export const health: Subject = {
  routes: [
    defineRoute(endpoints.profile, async (call) => (await findFinances(call, call.user.id))?.profile ?? null),
    defineRoute(endpoints.saveProfile, (call) => saveProfile(call, call.user.id, call.body)),
    defineRoute(endpoints.report, async (call) =>
      buildHealthReport(await loadFinances(call, call.user.id), adviceRules, call),
    ),
    defineRoute(endpoints.addAsset, (call) => addAsset(call, call.user.id, call.body)),
    defineRoute(endpoints.updateAsset, (call) => updateAsset(call, call.user.id, call.params.id, call.body)),
    defineRoute(endpoints.removeAsset, (call) => removeAsset(call, call.user.id, call.params.id)),
  ],
};
