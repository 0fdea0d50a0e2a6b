import type { WorkActions } from "@/server/queue";
import { REPORT_WORK_KIND } from "./records";
import { publishReport } from "./reports";

export { contractMortgageListener } from "./mortgage-listener";
export { contractPolicyListener } from "./policy-listener";
export { contracts } from "./routes";
export const contractActions: WorkActions = { [REPORT_WORK_KIND]: { publish: publishReport } };
