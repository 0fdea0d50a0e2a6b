import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { cashbackEndpoints as endpoints } from "@/shared/cashback";
import { readCashback } from "./overview";

export const cashback: Subject = { routes: [route(endpoints.overview, readCashback)] };
