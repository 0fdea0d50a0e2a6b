import "./account.suite";
import "./ledger.suite";
import "./market-data.suite";
import "./returned-refunds.suite";
import "./statements.suite";
import "./trades.suite";
import "./unmatched-payments.suite";
