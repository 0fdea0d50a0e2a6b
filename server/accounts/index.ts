export { authenticator } from "./access-tokens";
export { mailUser } from "./email-address";
export { reauthenticateUser } from "./reauthenticate";
export { grantAdviser } from "./roles";
export { accounts } from "./routes";
export { loadUser, lockUser, updateUser } from "./users";
