import type { IconName } from "@/components/ui";
import type { Area, AssetKind } from "@/shared/health";

export const AREA_ICONS: Record<Area, IconName> = {
  reserve: "account-balance-wallet",
  incomeProtection: "family-restroom",
  propertyProtection: "home-work",
  debt: "account-balance",
  savings: "savings",
};

export const ASSET_ICONS: Record<AssetKind, IconName> = {
  flat: "apartment",
  house: "house",
  car: "directions-car",
};
