import { queryOptions } from "@tanstack/react-query";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { apiQuery } from "@/lib/api/queries";
import { privateStorage } from "@/lib/private-storage";
import { learnEndpoints } from "@/shared/learn";

const COURSE_STALE_TIME_MS = 60 * 60_000;

const coursePersister = createQueryPersister({
  storage: privateStorage,
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
  // The stored copy may be in a previously selected language.
  refetchOnRestore: "always",
});

/** The course is large, so its own persister restores it on first use instead of during start-up. */
export const courseQuery = queryOptions({
  ...apiQuery(learnEndpoints.getCourse),
  persister: coursePersister.persisterFn,
  staleTime: COURSE_STALE_TIME_MS,
  meta: { offline: false, content: true },
});

export const lessonListQuery = apiQuery(learnEndpoints.listLessons);
export const progressQuery = apiQuery(learnEndpoints.getProgress);
export const recommendationsQuery = apiQuery(learnEndpoints.listRecommendations);
