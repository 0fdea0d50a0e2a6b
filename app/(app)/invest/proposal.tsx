export { ProposalScreen as default } from "@/features/invest/proposal-screen";
