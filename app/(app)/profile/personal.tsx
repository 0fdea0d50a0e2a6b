export { PersonalScreen as default } from "@/features/accounts/personal-screen";
