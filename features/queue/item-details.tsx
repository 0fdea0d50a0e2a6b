import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import { Badge, IconButton, ListCard, Notice, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { formatPhone } from "@/shared/core/contact-fields";
import type { Note, OpenedItem } from "@/shared/queue/endpoints";
import { ItemActions } from "./item-actions";
import { useText } from "./text";
import { WorkBadges } from "./work-badges";
import type { DeskExtensions, WorkPanelProps } from "./work-kind";

function ClientCard({
  fullName,
  email,
  emailConfirmed,
  phone,
}: NonNullable<OpenedItem["client"]>): ReactNode {
  const t = useText();
  const callButton = phone && (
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
      <Row title={fullName || email} detail={phone && formatPhone(phone)} trailing={callButton}>
        <Text selectable variant="detail" color="muted">
          {email}
        </Text>
        {!emailConfirmed && <Badge tone="warning" label={t("unconfirmed")} className="mt-1" />}
      </Row>
    </ListCard>
  );
}

function NoteCard({ kind, text, adviserName, previousAdviserName, createdAt }: Note): ReactNode {
  const t = useText();
  const format = useFormat();
  const isTakeover = kind === "takeover";
  const takeoverTitle = t("takeover.logged", { name: previousAdviserName || t("takeover.unknownAdviser") });
  return (
    <Notice
      tone={isTakeover ? "primary" : "warning"}
      icon={isTakeover ? "swap-horiz" : "lock-outline"}
      title={isTakeover ? takeoverTitle : undefined}
      text={text}
    >
      <Text variant="caption" color="muted">
        {[adviserName, format.instant(createdAt)].filter(Boolean).join(" · ")}
      </Text>
    </Notice>
  );
}

/** The parts that every kind of item has: status, client, actions, notes and the client's figures. */
export function ItemDetails({
  item,
  held,
  kinds,
  ClientFinances,
}: WorkPanelProps & DeskExtensions): ReactNode {
  return (
    <>
      <WorkBadges item={item} />
      {item.client && <ClientCard {...item.client} />}
      <ItemActions item={item} held={held} kind={kinds[item.kind]} />
      {item.notes.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      {item.client && <ClientFinances itemId={item.id} />}
    </>
  );
}
