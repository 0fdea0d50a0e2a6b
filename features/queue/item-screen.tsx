import { useQuery } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Avatar,
  Badge,
  Button,
  IconButton,
  ListCard,
  Loaded,
  Row,
  Screen,
  type ScreenProps,
  Text,
} from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { formatPhone } from "@/shared/core/contact-fields";
import { type OpenedItem, queueEndpoints } from "@/shared/queue/endpoints";
import { useText } from "./text";
import { useHeld, WorkBadges } from "./work-badges";
import type { WorkKinds } from "./work-kind";

function ClientCard({
  fullName,
  email,
  emailConfirmed,
  phone,
}: NonNullable<OpenedItem["client"]>): ReactNode {
  const t = useText();
  const call = phone && (
    <IconButton
      icon="call"
      color="primary"
      className="bg-primary-soft"
      label={t("call", { phone: formatPhone(phone) })}
      onPress={() => void openURL(`tel:${phone}`)}
    />
  );
  return (
    <ListCard>
      <Row
        leading={<Avatar name={fullName || email} />}
        title={fullName || email}
        detail={email}
        trailing={call}
      >
        {phone ? (
          <Text variant="detail" color="muted">
            {formatPhone(phone)}
          </Text>
        ) : null}
        {!emailConfirmed && <Badge tone="warning" label={t("unconfirmed")} className="mt-1" />}
      </Row>
    </ListCard>
  );
}

export function ItemScreen({
  id,
  kinds,
  ...frame
}: { id: string; kinds: WorkKinds } & Pick<ScreenProps, "kind" | "onBack">): ReactNode {
  const t = useText();
  const input = { params: { id } };
  const query = useQuery(apiQuery(queueEndpoints.open, input));
  const held = useHeld(query.data);
  const claim = useAction(() => request(queueEndpoints.claim, input));
  const release = useAction(() => request(queueEndpoints.release, input));
  const Panel = kinds[query.data?.kind ?? ""]?.Panel;
  return (
    <Screen
      {...frame}
      title={t("item")}
      footer={
        query.data?.status === "open" && (
          <Button needsNetwork label={t("claim")} busy={claim.busy} onPress={claim.run} />
        )
      }
    >
      <Loaded query={query}>
        {(item) => (
          <>
            <View className="gap-1">
              <Text variant="title">{item.title}</Text>
              <WorkBadges item={item} />
            </View>
            {item.client && <ClientCard {...item.client} />}
            {Panel && <Panel item={item} held={held} />}
            {held && (
              <Button
                needsNetwork
                variant="plain"
                label={t("release")}
                busy={release.busy}
                onPress={release.run}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
