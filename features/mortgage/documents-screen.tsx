import { useMutation } from "@tanstack/react-query";
import { type ComponentType, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Badge, Button, Intro, ListCard, Option, Screen, Section } from "@/components/ui";
import { useOnline } from "@/hooks/use-connection";
import { useFailureText } from "@/hooks/use-failure-text";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { refreshQueries } from "@/lib/cache";
import { toastFailure } from "@/lib/toast";
import { mortgageEndpoints } from "@/shared/mortgage";
import { type DocumentId, listRequiredDocuments } from "@/shared/mortgage/documents";
import type { Application } from "@/shared/mortgage/mortgage-case";
import { StepLoader } from "./case-loader";
import { PlanRow } from "./case-parts";
import { goToCurrentStep } from "./navigation";
import { cacheCase } from "./queries";
import { MortgageAdviserActions, StepProgress } from "./step-parts";
import { useText } from "./text";

interface DocumentsScreenProps {
  /** Negotiation is a later subject, so the route passes its component in. */
  TopTips: ComponentType<{ caseId: string }>;
}

function Checklist({ application, TopTips }: DocumentsScreenProps & { application: Application }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const describeFailure = useFailureText();
  const isOnline = useOnline();
  const { id } = application;
  const requiredIds = listRequiredDocuments(application);
  const [readyIds, setReadyIds] = useState(
    requiredIds.filter((documentId) => application.documents.includes(documentId)),
  );
  const mutation = useMutation({
    // Mutations in one scope run in order, so a slow request cannot overwrite a later tick.
    scope: { id: `mortgage-documents:${id}` },
    mutationFn: (body: { documents: DocumentId[]; isDone?: boolean }) =>
      request(mortgageEndpoints.saveDocuments, { params: { id }, body }).then(cacheCase),
    onSuccess(saved, { isDone }) {
      if (!isDone) return;
      goToCurrentStep(saved);
      void refreshQueries();
    },
    onError: (error) => toastFailure(describeFailure(error)),
  });

  function toggleDocument(documentId: DocumentId): void {
    const documents = readyIds.includes(documentId)
      ? readyIds.filter((readyId) => readyId !== documentId)
      : [...readyIds, documentId];
    setReadyIds(documents);
    mutation.mutate({ documents });
  }

  const title = t("steps.documents.title");
  return (
    <Screen
      title={title}
      footer={
        <Button
          needsNetwork
          label={common("continue")}
          busy={mutation.isPending && mutation.variables.isDone}
          onPress={() => mutation.mutate({ documents: readyIds, isDone: true })}
        />
      }
    >
      <StepProgress step="documents" />
      <Intro title={t("documents.intro")} text={t("documents.hint")} />
      <Badge
        icon="task-alt"
        tone={readyIds.length === requiredIds.length ? "success" : "primary"}
        label={t("flow.documentsReady", { ready: readyIds.length, total: requiredIds.length })}
      />
      <View className="gap-2">
        {requiredIds.map((documentId) => (
          <Option
            key={documentId}
            role="checkbox"
            label={t(`documents.${documentId}.title`)}
            detail={t(`documents.${documentId}.detail`)}
            checked={readyIds.includes(documentId)}
            disabled={!isOnline}
            onPress={() => toggleDocument(documentId)}
          />
        ))}
      </View>
      <Section title={t("documents.tips")}>
        <TopTips caseId={id} />
        <ListCard>
          <PlanRow caseId={id} />
        </ListCard>
      </Section>
      <MortgageAdviserActions title={title} amount={application.amount} />
    </Screen>
  );
}

export function DocumentsScreen({ TopTips }: DocumentsScreenProps): ReactNode {
  return (
    <StepLoader step="documents">
      {(application) => <Checklist application={application} TopTips={TopTips} />}
    </StepLoader>
  );
}
