import concurrently from "concurrently";
import { toString as drawQrCode } from "qrcode";
import { addressForPhones, PORTS } from "./ports";
import { requirePostgres } from "./postgres";

async function main(): Promise<void> {
  await requirePostgres();
  const address = addressForPhones();
  const expoGo = `exp://${address}:${PORTS.expo}`;
  // Expo draws its own code only when it has the terminal to itself.
  console.log(
    `On a phone, scan this with Expo Go, or open ${expoGo}\n${await drawQrCode(expoGo, { type: "terminal", small: true })}`,
  );

  const env = {
    EXPO_PUBLIC_API_URL: `http://${address}:${PORTS.api}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    // Nothing here needs Expo's services, so it starts the same with and without a network.
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
  };
  const commands = [
    { name: "api", command: "tsx watch --clear-screen=false dev/server.ts" },
    { name: "expo", command: `expo start --port ${PORTS.expo}`, env },
  ];
  await concurrently(commands, { killOthersOn: ["failure", "success"] }).result.catch(() => process.exit(1));
}

void main();
