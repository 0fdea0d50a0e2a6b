import { randomUUID } from "node:crypto";
import { consultationEndpoints as endpoints } from "@/shared/consultations";
import { CONSULTATION_KIND, getWorkTitle } from "@/shared/consultations/consultation";
import { PAGE_SIZE, wholeList } from "@/shared/core/endpoint";
import { assessHealth } from "@/shared/health";
import { queueEndpoints } from "@/shared/queue";
import { fakeRoute, getOwnRow } from "@/tests/fake-api/fake-api";
import { financesOf } from "./health";
import { addWork, holdWork, readWork } from "./queue";

function appendMessage({ api, user, body }, { messages }) {
  const adviserName = user.role === "adviser" ? user.fullName : null;
  messages.push({
    sequence: messages.length + 1,
    from: user.role,
    adviserName,
    text: body.text,
    at: api.now,
  });
}

function serializeConsultation({ item, messages, readSequence, ...consultation }, before = Infinity) {
  return {
    ...consultation,
    status: item.status,
    adviserId: item.adviserId,
    adviserName: item.adviserName,
    unreadCount: messages.slice(readSequence).filter(({ from }) => from === "adviser").length,
    preview: messages.at(-1)?.text ?? null,
    messages: messages.slice(0, before - 1).slice(-PAGE_SIZE),
  };
}

export const routes = [
  fakeRoute(endpoints.list, ({ api, user }) =>
    wholeList(
      api
        .rowsOf("consultations", user.id)
        .map((row) => serializeConsultation(row))
        .reverse(),
    ),
  ),
  fakeRoute(endpoints.create, (call) => {
    const { api, user, body, today, language } = call;
    const id = randomUUID();
    const title = getWorkTitle(body)[language];
    const item = addWork(api, {
      kind: CONSULTATION_KIND,
      recordId: id,
      clientId: user.id,
      title,
      dueOn: today,
      canFinish: true,
    });
    const row = {
      ...body,
      id,
      userId: user.id,
      item,
      messages: [],
      readSequence: 0,
      createdAt: api.now,
      updatedAt: api.now,
    };
    api.table("consultations").set(id, row);
    if (body.text) appendMessage(call, row);
    return serializeConsultation(row);
  }),
  fakeRoute(endpoints.get, (call) =>
    serializeConsultation(getOwnRow(call, "consultations"), call.query.before),
  ),
  fakeRoute(endpoints.sendMessage, (call) => {
    const row = getOwnRow(call, "consultations");
    appendMessage(call, row);
    return serializeConsultation(row);
  }),
  fakeRoute(endpoints.markRead, (call) => {
    getOwnRow(call, "consultations").readSequence = call.body.sequence;
  }),
  fakeRoute(endpoints.getForAdviser, (call) =>
    serializeConsultation(call.api.table("consultations").get(readWork(call).recordId), call.query.before),
  ),
  fakeRoute(endpoints.getClientFinances, (call) => {
    const { clientId } = readWork(call);
    return call.api.table("profiles").has(clientId) ? assessHealth(financesOf(call.api, clientId)) : null;
  }),
  fakeRoute(queueEndpoints.answer, (call) => {
    const item = holdWork(call);
    appendMessage(call, call.api.table("consultations").get(item.recordId));
    return item;
  }),
];
