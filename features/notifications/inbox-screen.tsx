import { useQuery } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  EmptyState,
  type IconName,
  IconTile,
  ListCard,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  ShowMore,
  Tappable,
  Text,
  TextButton,
} from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { daysBetween } from "@/shared/core/days";
import {
  type Inbox,
  type Notification,
  notificationEndpoints,
  type NotificationTopic,
} from "@/shared/notifications";
import { permissionQuery, requestPermission } from "./device-sync";
import { openNotification } from "./open-notification";
import { useText } from "./text";
import { useInbox } from "./use-inbox";

const UPCOMING_PREVIEW_COUNT = 2;

const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  policy: "verified-user",
  mortgage: "house",
  consultation: "forum",
  cashback: "payments",
  contract: "description",
  invest: "trending-up",
  payout: "account-balance",
  goal: "flag",
  account: "person",
};

function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { topic, title, body, showOn, read } = notification;
  const ageInDays = daysBetween(showOn, useToday());
  return (
    <Tappable className="flex-row gap-3 py-3" onPress={() => openNotification(notification)}>
      <IconTile name={TOPIC_ICONS[topic]} tone={read ? "muted" : "primary"} />
      <View className="flex-1 gap-0.5">
        <Text strong className="text-[15px] leading-[21px]">
          {title}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={4}>
          {body}
        </Text>
        <View className="mt-1 flex-row items-center gap-1.5">
          {!read && <View className="h-2 w-2 rounded-full bg-primary" />}
          <Text variant="caption" color={read ? "muted" : "primary"} strong={!read}>
            {[t("today"), t("yesterday")][ageInDays] ?? format.day(showOn)}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}

function NotificationSection({
  notifications,
  ...section
}: {
  notifications: Notification[];
  title: string;
  aside?: ReactNode;
}): ReactNode {
  if (notifications.length === 0) return null;
  return (
    <Section {...section}>
      <ListCard>
        {notifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </ListCard>
    </Section>
  );
}

function PermissionNotice(): ReactNode {
  const t = useText();
  const permission = useQuery(permissionQuery).data;
  if (permission !== "requestable" && permission !== "blocked") return null;
  return (
    <Notice
      icon="notifications-off"
      title={t("permission.title")}
      text={t("permission.text")}
      onPress={() => void requestPermission()}
    />
  );
}

function InboxContent({ items, upcoming }: Inbox): ReactNode {
  const t = useText();
  const markAllRead = useAction(() => request(notificationEndpoints.markRead, { body: {} }));
  if (items.length + upcoming.length === 0)
    return <EmptyState icon="notifications-none" title={t("empty.title")} text={t("empty.text")} />;
  return (
    <>
      <PermissionNotice />
      <NotificationSection
        title={t("sections.unread")}
        notifications={items.filter(({ read }) => !read)}
        aside={<TextButton label={t("markAllRead")} disabled={markAllRead.busy} onPress={markAllRead.run} />}
      />
      {upcoming.length > 0 && (
        <Section title={t("sections.upcoming")}>
          <ListCard>
            {upcoming.slice(0, UPCOMING_PREVIEW_COUNT).map(({ id, title, showOn, path }) => (
              <Row
                key={id}
                icon="alarm"
                tone="warning"
                title={t("remindOn", { day: showOn })}
                detail={title}
                onPress={() => router.navigate(path as Href)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <NotificationSection title={t("sections.read")} notifications={items.filter(({ read }) => read)} />
    </>
  );
}

export function InboxScreen(): ReactNode {
  const t = useText();
  const query = useInbox();
  return (
    <Screen title={t("title")}>
      <Loaded query={query}>{(inbox) => <InboxContent {...inbox} />}</Loaded>
      <ShowMore query={query} />
    </Screen>
  );
}
