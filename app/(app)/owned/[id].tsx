export { AssetScreen as default } from "@/features/health/asset-screens";
