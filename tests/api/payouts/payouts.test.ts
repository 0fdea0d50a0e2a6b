import "./reconciliation.suite";
import "./runs.suite";
