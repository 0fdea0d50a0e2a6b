export { ConfirmEmailNotice } from "./confirm-email";
export { PersonalFields, personalValues } from "./personal-fields";
export { ProfileButton } from "./profile-screen";
export { meQuery } from "./queries";
export { ReauthenticationFields } from "./reauthentication-fields";
