export { OnboardingScreen as default } from "@/features/health/onboarding-screen";
