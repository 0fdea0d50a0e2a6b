export type { CodePurpose, SignedIn } from "./credentials";
export { accountEndpoints } from "./endpoints";
export { type Reauthentication, reauthenticationSchema } from "./reauthentication";
export { ADULT_AGE, fullName, OLDEST_AGE, requireAdult, type User, userSchema } from "./user";
