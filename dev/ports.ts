import { networkInterfaces } from "node:os";

const api = Number(process.env.PORT || 3000);

export const PORTS = { api, devPage: api + 1, expo: Number(process.env.EXPO_PORT || 8081) };

/** By default the API listens on every interface, so that a phone on the same network reaches it. */
export const HOST = process.env.HOST || "0.0.0.0";

/** This computer's address, as a phone sees it. */
export function addressForPhones(): string {
  if (HOST !== "0.0.0.0") return HOST;
  const addresses = Object.values(networkInterfaces()).flatMap((ofInterface) => ofInterface ?? []);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "127.0.0.1";
}
