export { PayoutRunScreen as default } from "@/features/payouts/payout-run-screen";
