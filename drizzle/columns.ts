/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers a row's type from these builders. */
import { customType, timestamp, uuid } from "drizzle-orm/pg-core";

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const moment = () => timestamp({ withTimezone: true, precision: 3 });

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });
