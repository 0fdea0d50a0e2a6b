import type { ReactNode } from "react";
import { Bullet, Card, Fact, Illustration, Intro, ListCard, Section } from "@/components/ui";
import type { WorkKinds, WorkPanelProps } from "@/features/queue";
import { useFormat } from "@/hooks/use-language";
import { DELETION_WORK_KIND } from "@/shared/privacy";
import { useText } from "./text";

function DeletionPanel({ item }: WorkPanelProps): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <>
      <Illustration icon="person-off" tone="warning" />
      <Intro title={t("work.title")} text={t("work.text")} />
      <ListCard>
        <Fact label={t("work.received")} value={format.instant(item.createdAt)} />
      </ListCard>
      <Section title={t("work.steps.title")}>
        <Card>
          <Bullet
            icon="account-balance"
            tone="primary"
            text={t("work.steps.banks")}
            detail={t("work.steps.banksText")}
          />
          <Bullet
            icon="delete-outline"
            tone="primary"
            text={t("work.steps.copies")}
            detail={t("work.steps.copiesText")}
          />
          <Bullet
            icon="check"
            tone="primary"
            text={t("work.steps.finish")}
            detail={t("work.steps.finishText")}
          />
        </Card>
      </Section>
    </>
  );
}

export const deletionWork: WorkKinds = {
  [DELETION_WORK_KIND]: {
    icon: "person-off",
    label: { cs: "Smazané účty", en: "Deleted accounts" },
    Panel: DeletionPanel,
  },
};
