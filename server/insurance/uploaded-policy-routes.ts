import { defineRoute } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { Subject } from "@/server/core/subject";
import { insuranceEndpoints as endpoints, type Policy } from "@/shared/insurance";
import { lockPolicy, presentPolicy } from "./policies";
import { createUploadedPolicy, deleteUploadedPolicy, updateUploadedPolicy } from "./uploaded-policies";

/** Runs in the request's transaction, under the owner's lock, when the client changes an uploaded policy. */
export interface UploadedPolicyListener {
  afterUpdate: (scope: Scope, previous: Policy, updated: Policy) => Promise<void>;
  beforeDelete: (scope: Scope, policyId: string) => Promise<void>;
}

export function createUploadedPoliciesSubject(listener: UploadedPolicyListener): Subject {
  return {
    routes: [
      defineRoute(endpoints.addUploadedPolicy, (call) => createUploadedPolicy(call, call.user.id, call.body)),
      defineRoute(endpoints.updateUploadedPolicy, async (call) => {
        const previous = presentPolicy(await lockPolicy(call, call.user.id, call.params.id));
        const updated = await updateUploadedPolicy(call, call.user.id, previous.id, call.body);
        await listener.afterUpdate(call, previous, updated);
        return updated;
      }),
      defineRoute(endpoints.deleteUploadedPolicy, async (call) => {
        const { id } = await lockPolicy(call, call.user.id, call.params.id);
        await listener.beforeDelete(call, id);
        await deleteUploadedPolicy(call, call.user.id, id);
      }),
    ],
  };
}
