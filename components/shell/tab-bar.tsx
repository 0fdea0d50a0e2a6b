import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import { memo, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName, Tappable, Text } from "@/components/ui";
import { refreshStale } from "@/lib/cache";
import { lightTap } from "@/lib/device/haptics";

const REFETCH_DELAY_MS = 150;

/** Tabs stay mounted, so a focus refetches their stale data. The delay lets the focused tab paint first. */
function scheduleRefetch(): void {
  setTimeout(refreshStale, REFETCH_DELAY_MS);
}

interface Tab {
  route: string;
  title: string;
  icon: IconName;
}

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  tab: Tab;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ tab, isSelected, navigation }: TabButtonProps): ReactNode {
  const color = isSelected ? "primary" : "muted";
  return (
    <Tappable
      // iOS has no accessibility trait for "tab".
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={tab.title}
      aria-selected={isSelected}
      className="h-[61px] flex-1 items-center gap-0.5 pt-2"
      onPress={() => {
        lightTap();
        navigation.navigate(tab.route);
      }}
    >
      <Icon name={tab.icon} size={26} color={color} />
      <Text
        strong
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        className="text-[11px] leading-[16px]"
      >
        {tab.title}
      </Text>
    </Tappable>
  );
});

/** Replaces the navigator's own bar, which renders every button twice for each switch. */
export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const { bottom } = useSafeAreaInsets();

  function renderBar({ state, navigation }: BottomTabBarProps): ReactNode {
    const selectedRoute = state.routes[state.index]?.name;
    return (
      <View
        role="tablist"
        className="flex-row border-t border-border bg-background"
        style={{ paddingBottom: bottom }}
      >
        {tabs.map((tab) => (
          <TabButton
            key={tab.route}
            tab={tab}
            isSelected={tab.route === selectedRoute}
            navigation={navigation}
          />
        ))}
      </View>
    );
  }

  return (
    <Tabs
      tabBar={renderBar}
      screenListeners={{ focus: scheduleRefetch }}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ route, title }) => (
        <Tabs.Screen key={route} name={route} options={{ title }} />
      ))}
    </Tabs>
  );
}
