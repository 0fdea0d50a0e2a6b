import { byId, endpoint } from "@/shared/core/endpoint";
import { assetInputSchema, assetSchema } from "./assets";
import { profileInputSchema, profileSchema } from "./profile";
import { healthReportSchema } from "./report";

const savesAsset = { access: "user", body: assetInputSchema, output: assetSchema } as const;

export const healthEndpoints = {
  profile: endpoint({
    summary: "The financial profile, or null before onboarding",
    method: "GET",
    path: "/profile",
    access: "user",
    output: profileSchema.nullable(),
  }),
  saveProfile: endpoint({
    summary: "Save the financial profile",
    method: "PUT",
    path: "/profile",
    access: "user",
    body: profileInputSchema,
    output: profileSchema,
  }),
  report: endpoint({
    summary: "Financial health, with the assets and their cover",
    method: "GET",
    path: "/health",
    access: "user",
    output: healthReportSchema,
  }),
  addAsset: endpoint({
    ...savesAsset,
    summary: "Add a flat, house or car",
    method: "POST",
    path: "/assets",
    creates: true,
  }),
  updateAsset: endpoint({
    ...savesAsset,
    summary: "Change an asset",
    method: "PUT",
    path: "/assets/:id",
    params: byId,
  }),
  removeAsset: endpoint({
    summary: "Remove an asset; its policies stay",
    method: "DELETE",
    path: "/assets/:id",
    access: "user",
    params: byId,
  }),
};
