import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Bullet, Button, Card, Fact, ListCard, Loaded, Notice, Section } from "@/components/ui";
import type { WorkKinds, WorkPanelProps } from "@/features/queue";
import { useAction } from "@/hooks/use-action";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { insuranceEndpoints, type Policy } from "@/shared/insurance";
import type { LabelledValue } from "@/shared/insurance/describe-answers";
import { ActivationSheet, ReasonSheet } from "./application-sheets";
import { CoverList } from "./cover-list";
import { DocumentRow } from "./documents";
import { PolicySummary } from "./policy-row";
import { PolicyFacts } from "./policy-sections";
import { useText } from "./text";

function AdviserSteps({ item, held, policy }: WorkPanelProps & { policy: Policy }): ReactNode {
  const t = useText();
  const [openSheet, setOpenSheet] = useState<"activate" | "reject" | "lapse" | null>(null);
  const sending = useAction(() => request(insuranceEndpoints.sendApplication, { params: { id: item.id } }));
  const stage = policy.sentOn ? "waiting" : "send";
  const sheetProps = { itemId: item.id, onClose: () => setOpenSheet(null) };
  return (
    <>
      {policy.status === "pending" && (
        <Card>
          <Bullet
            icon={policy.sentOn ? "hourglass-top" : "send"}
            tone="primary"
            text={t(`staff.${stage}Title`)}
            detail={t(`staff.${stage}Text`, { email: policy.providerEmail, day: policy.sentOn })}
          />
          {held && stage === "send" && (
            <Button needsNetwork label={t("staff.send")} busy={sending.busy} onPress={sending.run} />
          )}
          {held && stage === "waiting" && (
            <Button needsNetwork label={t("staff.activate")} onPress={() => setOpenSheet("activate")} />
          )}
          {held && (
            <Button
              needsNetwork
              variant="danger"
              label={t("staff.reject")}
              onPress={() => setOpenSheet("reject")}
            />
          )}
        </Card>
      )}
      {policy.status === "active" && (
        <Button
          needsNetwork
          variant="danger"
          label={t("staff.lapse")}
          onPress={() => setOpenSheet("lapse")}
        />
      )}
      {openSheet === "activate" && <ActivationSheet {...sheetProps} policy={policy} />}
      {(openSheet === "reject" || openSheet === "lapse") && (
        <ReasonSheet {...sheetProps} action={openSheet} />
      )}
    </>
  );
}

function FactSection({ title, rows }: { title: string; rows: LabelledValue[] }): ReactNode {
  return (
    <Section title={title}>
      <ListCard>
        {rows.map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ))}
      </ListCard>
    </Section>
  );
}

function PolicyPanel({ item, held }: WorkPanelProps): ReactNode {
  const t = useText();
  const params = { id: item.id };
  return (
    <Loaded query={useQuery(apiQuery(insuranceEndpoints.getApplication, { params }))}>
      {({ policy, holder, answers, wantsPaper }) => (
        <>
          <PolicySummary policy={policy} />
          {policy.statusReason !== null && (
            <Notice tone="muted" title={t("staff.reason")} text={policy.statusReason} />
          )}
          {wantsPaper && <Notice tone="warning" icon="local-post-office" text={t("staff.paper")} />}
          <AdviserSteps item={item} held={held} policy={policy} />
          {policy.concludedOn !== null && <PolicyFacts policy={policy} />}
          <FactSection title={t("staff.holder")} rows={holder} />
          <FactSection title={t("staff.answers")} rows={answers} />
          <CoverList terms={policy} />
          <ListCard>
            {policy.documents.map((kind) => (
              <DocumentRow
                key={kind}
                kind={kind}
                fetchFile={() =>
                  request(insuranceEndpoints.getApplicationDocument, { params: { ...params, kind } })
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </Loaded>
  );
}

export const insuranceWork: WorkKinds = {
  policy: { icon: "verified-user", label: { cs: "Pojistky", en: "Policies" }, Panel: PolicyPanel },
};
