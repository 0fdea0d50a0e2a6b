export { CashbackCard } from "./cashback-card";
export { cashbackQuery } from "./queries";
