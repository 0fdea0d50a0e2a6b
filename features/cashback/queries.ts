import { apiQuery } from "@/lib/api/queries";
import { cashbackEndpoints } from "@/shared/cashback";

export const cashbackQuery = apiQuery(cashbackEndpoints.overview);
