import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui";
import { ItemScreen } from "./item-screen";
import { QueueList } from "./queue-list";
import { useText } from "./text";
import { useColumnCount } from "./use-column-count";
import type { DeskExtensions } from "./work-kind";

export function DeskScreen(extensions: DeskExtensions): ReactNode {
  const t = useText();
  const { item: itemId } = useLocalSearchParams<{ item?: string }>();
  const columnCount = useColumnCount();
  const { kinds } = extensions;
  if (columnCount === 1)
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
            canShowSidebar={columnCount === 3}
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
