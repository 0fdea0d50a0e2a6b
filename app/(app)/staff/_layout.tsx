import { Redirect, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useSession } from "@/lib/session";

export default function StaffLayout(): ReactNode {
  const isClient = useSession(({ session }) => session?.role === "client");
  return isClient ? <Redirect href="/" /> : <Stack screenOptions={{ headerShown: false }} />;
}
