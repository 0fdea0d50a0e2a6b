import { useQuery } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import {
  EmptyState,
  ListCard,
  Loaded,
  Notice,
  Row,
  Screen,
  Section,
  ShowMore,
  TextButton,
} from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useOnline } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { groupBy } from "@/shared/core/group-by";
import { type Inbox, type Notification, notificationEndpoints } from "@/shared/notifications";
import { deduplicateReminders } from "@/shared/notifications/delivery";
import { permissionQuery, requestPermission } from "./device-sync";
import { NotificationRow } from "./notification-row";
import { useText } from "./text";
import { useInbox } from "./use-inbox";

const UPCOMING_PREVIEW_COUNT = 2;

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
  const isOnline = useOnline();
  const markAllRead = useAction(() => request(notificationEndpoints.markRead, { body: {} }));
  if (items.length + upcoming.length === 0)
    return <EmptyState icon="notifications-none" title={t("empty.title")} text={t("empty.text")} />;
  const readItemsByYear = groupBy(
    items.filter(({ read }) => read),
    ({ showOn }) => showOn.slice(0, 4),
  );
  return (
    <>
      <PermissionNotice />
      <NotificationSection
        title={t("sections.unread")}
        notifications={items.filter(({ read }) => !read)}
        aside={
          <TextButton
            label={t("markAllRead")}
            disabled={!isOnline || markAllRead.busy}
            onPress={markAllRead.run}
          />
        }
      />
      {upcoming.length > 0 && (
        <Section title={t("sections.upcoming")}>
          <ListCard>
            {deduplicateReminders(upcoming)
              .slice(0, UPCOMING_PREVIEW_COUNT)
              .map(({ id, title, showOn, path }) => (
                <Row
                  key={id}
                  icon="alarm"
                  tone="warning"
                  title={title}
                  detail={t("remindOn", { day: showOn })}
                  onPress={() => router.navigate(path as Href)}
                />
              ))}
          </ListCard>
        </Section>
      )}
      {[...readItemsByYear].map(([year, notifications]) => (
        <NotificationSection key={year} title={t("sections.read", { year })} notifications={notifications} />
      ))}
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
