import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { investEndpoints, operationsEndpoints } from "@/shared/invest";
import { changeModel, closeAccount, openAccount, requestWithdrawal, setRecurring } from "./account-actions";
import { importMarketData } from "./import-market-data";
import { importStatement } from "./import-statement";
import { downloadOrders, getOperationsOverview } from "./operations";
import { findPortfolio, listTransactions } from "./portfolio";
import { getProposal, saveAnswers } from "./proposal";
import { runScheduledWork } from "./scheduled-work";
import { assignPayment, getPayment, keepPayment, refundPayment } from "./unmatched-payments";

export const invest: Subject = {
  routes: [
    route(investEndpoints.getProposal, (call) => getProposal(call, call.user.id)),
    route(investEndpoints.saveAnswers, saveAnswers),
    route(investEndpoints.getAccount, (call) => findPortfolio(call, call.user.id)),
    route(investEndpoints.openAccount, openAccount),
    route(investEndpoints.setRecurring, setRecurring),
    route(investEndpoints.changeModel, changeModel),
    route(investEndpoints.withdraw, requestWithdrawal),
    route(investEndpoints.closeAccount, closeAccount),
    route(investEndpoints.listTransactions, listTransactions),
    route(operationsEndpoints.getOverview, getOperationsOverview),
    route(operationsEndpoints.importStatement, importStatement),
    route(operationsEndpoints.importMarketData, importMarketData),
    route(operationsEndpoints.downloadOrders, downloadOrders),
    route(operationsEndpoints.getPayment, getPayment),
    route(operationsEndpoints.assignPayment, assignPayment),
    route(operationsEndpoints.refundPayment, refundPayment),
    route(operationsEndpoints.keepPayment, keepPayment),
  ],
  dueWork: [runScheduledWork],
};
