import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { ChoiceField, NumberField, TextField, useForm } from "@/components/forms";
import { FormSheet } from "@/components/forms/form-sheet";
import { IconButton, Section, Text, TextButton } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { type Review, reviewEndpoints } from "@/shared/contracts/endpoints";
import { type Finding, findingInputSchema, SEVERITIES } from "@/shared/contracts/report";
import { LANGUAGE_NAMES } from "@/shared/core/language";
import { FindingCard } from "./finding-card";
import type { PageLocation } from "./page-viewer";
import { useText } from "./text";

const EMPTY_FINDING: Finding = { rule: null, severity: "warn", text: "", reason: "", action: "", page: null };

interface FindingSheetProps {
  finding: Finding | undefined;
  onSave: (finding: Finding) => Promise<void>;
  onClose: () => void;
}

function FindingSheet({ finding, onSave, onClose }: FindingSheetProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const form = useForm({
    schema: findingInputSchema,
    initialValues: finding ?? EMPTY_FINDING,
    onSubmit: (edited) => onSave(edited).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(finding ? "staff.editFinding" : "staff.addFinding")}
      submitLabel={common("save")}
      onClose={onClose}
    >
      <ChoiceField
        name="severity"
        label={t("staff.finding.severity")}
        options={SEVERITIES.map((value) => ({ value, label: t(`report.severities.${value}`) }))}
      />
      <TextField name="text" label={t("staff.finding.text")} />
      <TextField name="reason" keyboard="long" label={t("staff.finding.reason")} />
      <TextField name="action" keyboard="long" label={t("staff.finding.action")} />
      <NumberField optional name="page" label={t("staff.finding.page")} />
    </FormSheet>
  );
}

interface ReviewFindingsProps {
  itemId: string;
  review: Review;
  canEdit: boolean;
  onOpenPage?: (location: PageLocation) => void;
}

export function ReviewFindings({ itemId, review, canEdit, onOpenPage }: ReviewFindingsProps): ReactNode {
  const t = useText();
  const { findings } = review.report;
  // The index one past the last finding adds a new one.
  const [editedIndex, setEditedIndex] = useState<number>();

  function replaceFinding(index: number, replacements: Finding[]): Promise<void> {
    const body = { findings: [...findings.slice(0, index), ...replacements, ...findings.slice(index + 1)] };
    return request(reviewEndpoints.saveFindings, { params: { id: itemId }, body });
  }

  const removal = useAction(async (index: number) => {
    const question = {
      title: findings[index]?.text ?? "",
      message: t("staff.removeMessage"),
      confirm: t("staff.removeFinding"),
    };
    if (await ask({ ...question, danger: true })) await replaceFinding(index, []);
  });

  return (
    <Section
      title={t("staff.findings")}
      aside={
        canEdit && (
          <TextButton label={t("staff.addFinding")} onPress={() => setEditedIndex(findings.length)} />
        )
      }
    >
      <Text variant="caption" color="muted" className="-mt-2">
        {t("staff.language", { language: LANGUAGE_NAMES[review.clientLanguage] })}
      </Text>
      {findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} onOpenPage={onOpenPage}>
          {canEdit && (
            <View className="-m-2 flex-row justify-end">
              <IconButton
                icon="edit"
                color="primary"
                label={t("staff.editFinding")}
                onPress={() => setEditedIndex(index)}
              />
              <IconButton
                icon="delete-outline"
                color="error"
                label={t("staff.removeFinding")}
                disabled={findings.length === 1 || removal.busy}
                onPress={() => removal.run(index)}
              />
            </View>
          )}
        </FindingCard>
      ))}
      {editedIndex !== undefined && (
        <FindingSheet
          finding={findings[editedIndex]}
          onSave={(finding) => replaceFinding(editedIndex, [finding])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Section>
  );
}
