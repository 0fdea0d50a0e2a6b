import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { cashbackEndpoints as endpoints } from "@/shared/cashback";
import { readCashback } from "./overview";

export const cashback: Subject = { routes: [defineRoute(endpoints.overview, readCashback)] };
