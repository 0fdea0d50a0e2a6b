export { MissingScreen as default } from "@/components/shell/fallback-screens";
