import { type ReactNode, type Ref, useState } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonText } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { refreshQueries } from "@/lib/cache";
import { classes } from "@/lib/classes";
import { goBack } from "@/lib/go-back";
import { IconButton } from "./button";
import { ConnectionBanner } from "./connection-banner";
import { AboveKeyboard } from "./keyboard";
import { Text } from "./text";

export interface ScreenProps {
  /** Text, or something of the screen's own, such as a greeting or a progress bar. */
  title?: ReactNode;
  /** A tab has a large title and stands above the tab bar. The others differ in the button that leaves. */
  kind?: "back" | "close" | "tab" | "root";
  onBack?: () => void;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  /** Pulling down loads the screen's data again. Forms turn it off. */
  refreshable?: boolean;
  /** Off for content that scrolls by itself. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

function Header({
  title,
  kind = "back",
  onBack = goBack,
  actions,
}: Omit<ScreenProps, "children">): ReactNode {
  const t = useCommonText();
  const leaves = kind === "back" || kind === "close";
  return (
    <View
      className={classes(
        "min-h-14 flex-row items-center gap-1 py-1.5",
        leaves ? "px-1.5" : "gap-2 px-4 pt-4",
      )}
    >
      {leaves && (
        <IconButton icon={kind === "back" ? "arrow-back" : "close"} label={t(kind)} onPress={onBack} />
      )}
      <View className={classes("flex-1", leaves && !actions && "pr-2.5")}>
        {typeof title === "string" ? (
          <Text
            variant={leaves ? "section" : "title"}
            numberOfLines={2}
            className={leaves ? "text-[17px] leading-[22px]" : undefined}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

/** The frame of every screen: safe areas, header, offline banner, scrolling content and the pinned action. */
export function Screen({
  footer,
  refreshable = true,
  scrolls = true,
  scrollRef,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void refreshQueries().finally(() => setRefreshing(false));
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: header.kind === "tab" ? 0 : insets.bottom }}
    >
      <AboveKeyboard>
        <Header {...header} />
        <ConnectionBanner />
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            // Lets the keyboard scroll a screen that holds only text.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3.5 px-4 pb-6 pt-2"
            refreshControl={
              refreshable ? (
                <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={palette.muted} />
              ) : undefined
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
      </AboveKeyboard>
    </View>
  );
}
