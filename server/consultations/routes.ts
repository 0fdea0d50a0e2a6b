import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { consultationEndpoints as endpoints } from "@/shared/consultations";
import { loadClientFinances, loadItemConsultation } from "./adviser-actions";
import { createConsultation, markMessagesRead, sendClientMessage } from "./client-actions";
import { listConsultations, loadConsultation } from "./find-consultations";
import { mailUnreadReplyJob } from "./reply-notice";

export const consultations: Subject = {
  routes: [
    route(endpoints.list, (call) => listConsultations(call, call.user.id, call.query.cursor)),
    route(endpoints.create, (call) => createConsultation(call, call.user.id, call.body)),
    route(endpoints.get, (call) => loadConsultation(call, call.user.id, call.params.id, call.query.before)),
    route(endpoints.sendMessage, (call) =>
      sendClientMessage(call, call.user.id, call.params.id, call.body.text),
    ),
    route(endpoints.markRead, (call) =>
      markMessagesRead(call, call.user.id, call.params.id, call.body.sequence),
    ),
    route(endpoints.getForAdviser, (call) => loadItemConsultation(call, call.query.before)),
    route(endpoints.getClientFinances, loadClientFinances),
  ],
  jobs: [mailUnreadReplyJob],
};
