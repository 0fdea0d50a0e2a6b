import { reauthenticateUser } from "@/server/accounts";
import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { withdrawElectronicDelivery } from "@/server/insurance";
import { wholeList } from "@/shared/core/endpoint";
import { privacyEndpoints as endpoints } from "@/shared/privacy";
import { listConsents } from "./consents";
import { deleteAccount, getDataSummary } from "./delete-account";
import { exportData } from "./export-data";

export const privacy: Subject = {
  routes: [
    defineRoute(endpoints.getBroker, ({ services: { settings } }) => ({
      name: settings.BROKER_NAME,
      companyId: settings.BROKER_COMPANY_ID,
      address: settings.BROKER_ADDRESS,
      email: settings.BROKER_EMAIL,
      phone: settings.BROKER_PHONE,
    })),
    defineRoute(endpoints.listConsents, async (call) => wholeList(await listConsents(call))),
    defineRoute(endpoints.withdrawElectronicDelivery, (call) =>
      withdrawElectronicDelivery(call, call.user.id, call.params.id),
    ),
    defineRoute(endpoints.getDataSummary, (call) => getDataSummary(call, call.user.id)),
    defineRoute(endpoints.exportData, async (call) => {
      await reauthenticateUser(call, call.user.id, call.body);
      return exportData(call, call.user.id, call.language);
    }),
    defineRoute(endpoints.deleteAccount, (call) => deleteAccount(call, call.user.id, call.body)),
  ],
};
