import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { Chips, NotLoaded, Screen, type ScreenProps, Text } from "@/components/ui";
import { apiQuery } from "@/lib/api/queries";
import { type OpenedItem, queueEndpoints } from "@/shared/queue/endpoints";
import { ClaimButton } from "./claim-button";
import { ItemDetails } from "./item-details";
import { useText } from "./text";
import { useHeld } from "./work-badges";
import type { DeskExtensions } from "./work-kind";

const POLL_INTERVAL_MS = 10_000;
const HIDDEN = { display: "none" } as const;

interface ItemLayoutProps extends DeskExtensions {
  /** There is room for the details beside the panel. Without it, each has a tab. */
  canShowSidebar?: boolean;
}

function ScrollColumn({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3.5 px-4 pb-6 pt-3"
    >
      {children}
    </ScrollView>
  );
}

/** Both tabs stay mounted, so that switching between them loses no typed text. */
function ItemContent({
  item,
  canShowSidebar,
  ...extensions
}: ItemLayoutProps & { item: OpenedItem }): ReactNode {
  const t = useText();
  const held = useHeld(item);
  const [tab, setTab] = useState("panel");
  const kind = extensions.kinds[item.kind];
  const hasSidebar = canShowSidebar && !kind?.isWide;
  const panel = kind && <kind.Panel item={item} held={held} />;
  const noteCount = item.notes.length;
  const detailsTab = item.client ? "client" : "actions";
  return (
    <>
      {!hasSidebar && (
        <View className="px-4 pb-3 pt-1">
          <Chips
            options={[
              { value: "panel", label: t(kind?.isChat ? "tabs.chat" : "tabs.request") },
              {
                value: "details",
                label:
                  noteCount > 0
                    ? t(`tabs.${detailsTab}WithNotes`, { count: noteCount })
                    : t(`tabs.${detailsTab}`),
              },
            ]}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      <View className="flex-1 flex-row border-t border-border">
        <View className="flex-1" style={!hasSidebar && tab !== "panel" && HIDDEN}>
          {kind?.isChat ? panel : <ScrollColumn>{panel}</ScrollColumn>}
        </View>
        <View
          className={hasSidebar ? "w-[320px] border-l border-border" : "flex-1"}
          style={!hasSidebar && tab !== "details" && HIDDEN}
        >
          <ScrollColumn>
            <ItemDetails item={item} held={held} {...extensions} />
          </ScrollColumn>
        </View>
      </View>
    </>
  );
}

function ItemTitle({ item }: { item: OpenedItem }): ReactNode {
  return (
    <View className="py-1.5">
      <Text role="heading" strong numberOfLines={2}>
        {item.title}
      </Text>
      {item.clientName && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {item.clientName}
        </Text>
      )}
    </View>
  );
}

type ItemScreenProps = ItemLayoutProps & Pick<ScreenProps, "kind" | "onBack"> & { id: string };

export function ItemScreen({ id, kind, onBack, ...layout }: ItemScreenProps): ReactNode {
  const t = useText();
  const query = useQuery({
    ...apiQuery(queueEndpoints.open, { params: { id } }),
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
  const item = query.data;
  const held = useHeld(item);
  return (
    <Screen
      kind={kind}
      onBack={onBack}
      title={item ? <ItemTitle item={item} /> : t("item")}
      scrolls={!item}
      footer={item && item.status !== "done" && !held && <ClaimButton item={item} />}
    >
      {item ? <ItemContent item={item} {...layout} /> : <NotLoaded query={query} />}
    </Screen>
  );
}
