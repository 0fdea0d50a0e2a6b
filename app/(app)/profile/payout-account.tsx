export { PayoutAccountScreen as default } from "@/features/payouts/payout-account-screen";
