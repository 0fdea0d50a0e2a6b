export { PasswordScreen as default } from "@/features/accounts/password-screen";
