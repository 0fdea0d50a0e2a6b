import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { investEndpoints, operationsEndpoints } from "@/shared/invest";
import { changeModel, closeAccount, openAccount, requestWithdrawal, setRecurring } from "./account-actions";
import { importMarketData } from "./import-market-data";
import { importStatement } from "./import-statement";
import { downloadOrders, getOperationsOverview } from "./operations";
import { findPortfolio, listTransactions } from "./portfolio";
import { getProposal, saveAnswers } from "./proposal";
import { runScheduledWork } from "./scheduled-work";
import { assignPayment, getPayment, keepPayment, redirectRefund, refundPayment } from "./unmatched-payments";

export const invest: Subject = {
  routes: [
    defineRoute(investEndpoints.getProposal, (call) => getProposal(call, call.user.id)),
    defineRoute(investEndpoints.saveAnswers, saveAnswers),
    defineRoute(investEndpoints.getAccount, (call) => findPortfolio(call, call.user.id)),
    defineRoute(investEndpoints.openAccount, openAccount),
    defineRoute(investEndpoints.setRecurring, setRecurring),
    defineRoute(investEndpoints.changeModel, changeModel),
    defineRoute(investEndpoints.withdraw, requestWithdrawal),
    defineRoute(investEndpoints.closeAccount, closeAccount),
    defineRoute(investEndpoints.listTransactions, listTransactions),
    defineRoute(operationsEndpoints.getOverview, getOperationsOverview),
    defineRoute(operationsEndpoints.importStatement, importStatement),
    defineRoute(operationsEndpoints.importMarketData, importMarketData),
    defineRoute(operationsEndpoints.downloadOrders, downloadOrders),
    defineRoute(operationsEndpoints.getPayment, getPayment),
    defineRoute(operationsEndpoints.assignPayment, assignPayment),
    defineRoute(operationsEndpoints.refundPayment, refundPayment),
    defineRoute(operationsEndpoints.redirectRefund, redirectRefund),
    defineRoute(operationsEndpoints.keepPayment, keepPayment),
  ],
  dueWork: [runScheduledWork],
};
