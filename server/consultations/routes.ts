import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { consultationEndpoints as endpoints } from "@/shared/consultations";
import { loadClientFinances, loadItemConsultation } from "./adviser-actions";
import { createConsultation, markMessagesRead, sendClientMessage } from "./client-actions";
import { listConsultations, loadConsultation } from "./find-consultations";
import { mailUnreadReplyJob } from "./reply-notice";

export const consultations: Subject = {
  routes: [
    defineRoute(endpoints.list, (call) => listConsultations(call, call.user.id, call.query.cursor)),
    defineRoute(endpoints.create, (call) => createConsultation(call, call.user.id, call.body)),
    defineRoute(endpoints.get, (call) =>
      loadConsultation(call, call.user.id, call.params.id, call.query.before),
    ),
    defineRoute(endpoints.sendMessage, (call) =>
      sendClientMessage(call, call.user.id, call.params.id, call.body.text),
    ),
    defineRoute(endpoints.markRead, (call) =>
      markMessagesRead(call, call.user.id, call.params.id, call.body.sequence),
    ),
    defineRoute(endpoints.getForAdviser, (call) => loadItemConsultation(call, call.query.before)),
    defineRoute(endpoints.getClientFinances, loadClientFinances),
  ],
  jobs: [mailUnreadReplyJob],
};
