export { AssetForm as default } from "@/features/health/asset-screens";
