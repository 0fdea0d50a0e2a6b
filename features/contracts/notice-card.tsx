import type { ReactNode } from "react";
import { Badge, Bullet, Button, Card, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { type Contract, contractEndpoints } from "@/shared/contracts";
import { getReminderDay } from "@/shared/contracts/deadlines";
import { useText } from "./text";
import { useDownload } from "./use-download";

/** The last safe day to give notice, with the letter. */
export function NoticeDeadlineCard({ contract: { id, notice } }: { contract: Contract }): ReactNode {
  const t = useText();
  const today = useToday();
  const download = useDownload(() => request(contractEndpoints.getNoticeLetter, { params: { id } }));
  if (!notice) return null;
  const reminderDay = getReminderDay(notice);
  return (
    <Card className="gap-2">
      <Badge icon="schedule" label={t("report.noticeBadge")} />
      <Text strong>{t("report.noticeTitle", { day: notice.deadline })}</Text>
      <Text variant="detail" color="muted">
        {t("report.noticeText", { day: notice.coverEndsOn })}
      </Text>
      {reminderDay > today && (
        <Bullet
          icon="notifications-active"
          tone="primary"
          text={t("report.reminder", { day: reminderDay })}
        />
      )}
      <Button
        needsNetwork
        variant="soft"
        icon="picture-as-pdf"
        label={t("report.letter")}
        busy={download.busy}
        onPress={download.run}
        className="mt-1"
      />
    </Card>
  );
}
