import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useLanguageSync } from "@/features/accounts/use-language-sync";

export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout(): ReactNode {
  useLanguageSync();
  return <Stack screenOptions={{ headerShown: false }} />;
}
