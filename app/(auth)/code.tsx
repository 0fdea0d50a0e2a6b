export { CodeSignInScreen as default } from "@/features/accounts/code-screens";
