export { RecurringScreen as default } from "@/features/invest/recurring-screen";
