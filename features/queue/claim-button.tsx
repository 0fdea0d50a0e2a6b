import { type ReactNode, useState } from "react";
import { Button, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { queueEndpoints, type WorkItem } from "@/shared/queue";
import { TakeoverSheet } from "./item-sheets";
import { useText } from "./text";

/** Claims an open item, or takes over one that a colleague has claimed. */
export function ClaimButton({ item: { id, adviserId, adviserName } }: { item: WorkItem }): ReactNode {
  const t = useText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const claim = useAction(() => request(queueEndpoints.claim, { params: { id } }));
  if (!adviserId) return <Button needsNetwork label={t("claim")} busy={claim.busy} onPress={claim.run} />;
  return (
    <>
      <Text variant="detail" color="muted" className="text-center">
        {t("takeover.handledBy", { name: adviserName || t("takeover.unknownAdviser") })}
      </Text>
      <Button
        needsNetwork
        variant="soft"
        icon="swap-horiz"
        label={t("takeover.title")}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <TakeoverSheet itemId={id} previousAdviserId={adviserId} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
