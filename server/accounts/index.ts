export { authenticator } from "./access-tokens";
export { mailUser } from "./email-address";
export { grantAdviser } from "./roles";
export { accounts } from "./routes";
export { loadUser, lockUser, updateUser } from "./users";
