import type { IconName } from "@/components/ui";
import type { Category, LimitKey } from "@/shared/insurance";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  car: "directions-car",
  property: "home",
  liability: "handshake",
  travel: "flight",
  life: "favorite",
};

export const LIMIT_ICONS: Record<LimitKey, IconName> = {
  liability: "handshake",
  collision: "car-crash",
  towing: "car-repair",
  glass: "window",
  building: "home",
  contents: "chair",
  flood: "flood",
  theft: "lock",
  rented: "vpn-key",
  pets: "pets",
  electronics: "devices",
  medical: "medical-services",
  luggage: "luggage",
  sports: "downhill-skiing",
  cancellation: "event-busy",
  death: "family-restroom",
  disability: "accessible",
  illness: "monitor-heart",
  injury: "personal-injury",
};
