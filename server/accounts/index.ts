export { createAuthenticator } from "./access-tokens";
export { deleteUser } from "./delete-user";
export { mailUser } from "./email-address";
export { reauthenticateUser } from "./reauthenticate";
export { setRole } from "./roles";
export { accounts } from "./routes";
export { loadUser, lockUser, updateUser } from "./users";
