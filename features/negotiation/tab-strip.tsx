import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable, Text } from "@/components/ui";
import { classes } from "@/lib/classes";
import { useText } from "./text";

export type Tab = "plan" | "tips" | "offers" | "rehearse";

interface TabStripProps<Value extends Tab> {
  tabs: readonly Value[];
  selectedTab: Value;
  onSelect: (tab: Value) => void;
}

/** Unlike `Chips`, it fits four tabs in 320 points and is not mistaken for the filter under it. */
export function TabStrip<Value extends Tab>({
  tabs,
  selectedTab,
  onSelect,
}: TabStripProps<Value>): ReactNode {
  const t = useText();
  return (
    <View
      role="radiogroup"
      aria-label={t("title")}
      className="-mx-4 -mt-2 flex-row border-b border-border px-4"
    >
      {tabs.map((tab) => {
        const isSelected = tab === selectedTab;
        return (
          <Tappable
            key={tab}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(tab)}
            className={classes(
              "min-h-12 shrink grow items-center justify-center border-b-[3px] px-1",
              isSelected ? "border-primary" : "border-transparent",
            )}
          >
            <Text
              variant="detail"
              strong
              color={isSelected ? "primary" : "muted"}
              maxFontSizeMultiplier={1.3}
            >
              {t(`tabs.${tab as Tab}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
