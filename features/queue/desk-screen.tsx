import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { EmptyState, IconButton, ListCard, Loaded, Row, Screen, ShowMore } from "@/components/ui";
import { ProfileButton } from "@/features/accounts";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { queueEndpoints } from "@/shared/queue";
import { ItemScreen } from "./item-screen";
import { useText } from "./text";
import { WorkBadges } from "./work-badges";
import type { WorkKinds } from "./work-kind";

const SIDE_BY_SIDE_FROM = 900;

interface QueueListProps {
  kinds: WorkKinds;
  openId?: string;
  onOpen: (id: string) => void;
}

function QueueList({ kinds, openId, onOpen }: QueueListProps): ReactNode {
  const t = useText();
  const query = usePages((cursor) => apiQuery(queueEndpoints.list, { query: { cursor } }), {
    refetchInterval: 20_000,
  });
  const actions = (
    <>
      <IconButton
        icon="home"
        label={t("leave")}
        className="border border-border"
        onPress={() => router.dismissTo("/onboarding")}
      />
      <ProfileButton />
    </>
  );
  return (
    <Screen kind="root" title={t("title")} actions={actions}>
      <Loaded query={query}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState icon="done-all" tone="success" title={t("empty.title")} text={t("empty.text")} />
            )}
            {items.map((item) => (
              <ListCard key={item.id} className={item.id === openId ? "border-primary" : undefined}>
                <Row
                  icon={kinds[item.kind]?.icon}
                  title={item.title}
                  detail={item.clientName}
                  onPress={() => onOpen(item.id)}
                >
                  <WorkBadges item={item} />
                </Row>
              </ListCard>
            ))}
            <ShowMore query={query} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function DeskScreen({ kinds }: { kinds: WorkKinds }): ReactNode {
  const t = useText();
  const { item } = useLocalSearchParams<{ item?: string }>();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  if (!isWide) return <QueueList kinds={kinds} onOpen={(id) => router.push(`/staff/item/${id}`)} />;
  return (
    <View className="flex-1 flex-row">
      <View className="w-[440px] border-r border-border">
        <QueueList kinds={kinds} openId={item} onOpen={(id) => router.setParams({ item: id })} />
      </View>
      <View className="flex-1">
        {item ? (
          <ItemScreen
            key={item}
            id={item}
            kinds={kinds}
            kind="close"
            onBack={() => router.setParams({ item: undefined })}
          />
        ) : (
          <EmptyState icon="support-agent" title={t("choose.title")} text={t("choose.text")} />
        )}
      </View>
    </View>
  );
}
