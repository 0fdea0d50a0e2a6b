import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui";
import { usePalette } from "@/hooks/use-palette";
import { refreshStale } from "@/lib/cache";
import { lightTap } from "@/lib/device/haptics";

const REFETCH_DELAY_MS = 150;

/** Tabs stay mounted, so a focus refetches their stale data. The delay lets the focused tab paint first. */
function scheduleRefetch(): void {
  setTimeout(refreshStale, REFETCH_DELAY_MS);
}

export function TabBar({ tabs }: { tabs: { route: string; title: string; icon: IconName }[] }): ReactNode {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: lightTap, focus: scheduleRefetch }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: "Inter_600SemiBold",
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 16,
          marginHorizontal: -4,
        },
        tabBarStyle: { height: 62 + bottom, paddingTop: 3, borderTopColor: palette.border, elevation: 0 },
      }}
    >
      {tabs.map(({ route, title, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => <Icon name={icon} size={26} color={focused ? "primary" : "muted"} />,
          }}
        />
      ))}
    </Tabs>
  );
}
