import { useQuery } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { Text } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { useLanguage } from "@/hooks/use-language";
import { useText } from "./text";

/** A Czech morning ends sooner than an English one. */
const MORNING_ENDS = { cs: 9, en: 12 };

export function Greeting(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const { data: user } = useQuery(meQuery);
  const [hour, setHour] = useState(() => new Date().getHours());
  useFocusEffect(useCallback(() => setHour(new Date().getHours()), []));
  const part = hour < 4 || hour >= 18 ? "evening" : hour < MORNING_ENDS[language] ? "morning" : "day";
  return (
    <>
      <Text variant="detail" color="muted">
        {t(`greeting.${part}`)}
      </Text>
      {user && (
        <Text variant="title" numberOfLines={1}>
          {user.fullName.split(" ").find((word) => !word.endsWith(".")) || user.email}
        </Text>
      )}
    </>
  );
}
