import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { EmptyState } from "@/components/ui";
import { ItemScreen } from "./item-screen";
import { QueueList } from "./queue-list";
import { useText } from "./text";
import type { DeskExtensions } from "./work-kind";

const TWO_COLUMN_MIN_WIDTH = 900;
const THREE_COLUMN_MIN_WIDTH = 1120;

export function DeskScreen(extensions: DeskExtensions): ReactNode {
  const t = useText();
  const { item: itemId } = useLocalSearchParams<{ item?: string }>();
  const { width } = useWindowDimensions();
  const { kinds } = extensions;
  if (width < TWO_COLUMN_MIN_WIDTH)
    return <QueueList kinds={kinds} onSelect={(id) => router.push(`/staff/item/${id}`)} />;
  return (
    <View className="flex-1 flex-row">
      <View className="w-[380px] border-r border-border">
        <QueueList kinds={kinds} selectedId={itemId} onSelect={(id) => router.setParams({ item: id })} />
      </View>
      <View className="flex-1">
        {itemId ? (
          <ItemScreen
            key={itemId}
            id={itemId}
            kind="close"
            hasSidebar={width >= THREE_COLUMN_MIN_WIDTH}
            onBack={() => router.setParams({ item: undefined })}
            {...extensions}
          />
        ) : (
          <EmptyState icon="support-agent" title={t("choose.title")} text={t("choose.text")} />
        )}
      </View>
    </View>
  );
}
