import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { FormScope, SubmitButton, useForm } from "@/components/forms";
import { Badge, Button, Fact, ListCard, Loaded, Notice, Section, TextButton } from "@/components/ui";
import type { WorkPanelProps } from "@/features/queue";
import { useAction } from "@/hooks/use-action";
import { useCommonText, useFormat } from "@/hooks/use-language";
import { useWidth } from "@/hooks/use-width";
import { apiQuery } from "@/lib/api/queries";
import { request } from "@/lib/api/request";
import { classes } from "@/lib/classes";
import { ask } from "@/lib/dialog";
import { confirmationSchema, type Contract } from "@/shared/contracts/contract";
import { type Review, reviewEndpoints } from "@/shared/contracts/endpoints";
import type { InspectionReport } from "@/shared/contracts/report";
import { queueEndpoints } from "@/shared/queue";
import { DetailsFields, getInitialValues } from "./details-fields";
import { FieldList } from "./field-list";
import { OriginalFiles } from "./original-files";
import { type PageLocation, PageViewer, usePageSheet } from "./page-viewer";
import { ReviewFindings } from "./review-findings";
import { useText } from "./text";

const SIDE_BY_SIDE_MIN_WIDTH = 640;

interface CorrectionFormProps {
  itemId: string;
  contract: Contract;
  onOpenPage: (location: PageLocation) => void;
  onClose: () => void;
}

function CorrectionForm({ itemId, contract, onOpenPage, onClose }: CorrectionFormProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const form = useForm({
    schema: confirmationSchema,
    initialValues: getInitialValues(contract),
    onSubmit: (body) => request(reviewEndpoints.saveDetails, { params: { id: itemId }, body }).then(onClose),
  });
  return (
    <FormScope form={form}>
      <DetailsFields contract={contract} values={form.values} onOpenPage={onOpenPage} />
      <Notice text={t("staff.reinspectNote")} />
      <SubmitButton label={common("save")} />
      <Button variant="plain" label={common("cancel")} onPress={onClose} />
    </FormScope>
  );
}

function OfferSummary({ report: { offers, savingsPerYear } }: { report: InspectionReport }): ReactNode {
  const t = useText();
  const format = useFormat();
  if (offers.length === 0) return null;
  return (
    <Section title={t("report.offers")}>
      <ListCard>
        {offers.map(({ id, provider, plan, role, yearlyPremium }) => (
          <Fact
            key={id}
            label={`${provider} ${plan}\n${t(`report.roles.${role}`)}`}
            value={format.money(yearlyPremium)}
          />
        ))}
        <Fact total label={t("staff.saving")} value={format.money(savingsPerYear)} />
      </ListCard>
    </Section>
  );
}

function PublishButton({ itemId }: { itemId: string }): ReactNode {
  const t = useText();
  const label = t("staff.publish");
  const publication = useAction(async () => {
    if (await ask({ title: `${label}?`, message: t("staff.publishMessage"), confirm: label }))
      await request(queueEndpoints.publish, { params: { id: itemId } });
  });
  return <Button needsNetwork icon="send" label={label} busy={publication.busy} onPress={publication.run} />;
}

function ReviewContent({
  itemId,
  review,
  isHeld,
}: {
  itemId: string;
  review: Review;
  isHeld: boolean;
}): ReactNode {
  const t = useText();
  const common = useCommonText();
  const { contract, report } = review;
  const [width, onLayout] = useWidth();
  const [location, setLocation] = useState<PageLocation>({ page: 1 });
  const [isEditing, setEditing] = useState(false);
  const isSideBySide = isHeld && contract.pageCount > 0 && width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [openSheet, pageSheet] = usePageSheet(contract);
  // The fields stand beside the page only in a wide window, and the findings further down.
  const openSource = isSideBySide ? setLocation : openSheet;

  return (
    <View onLayout={onLayout} className={classes("gap-4", isSideBySide && "flex-row items-start")}>
      <View className={classes("gap-3.5", isSideBySide && "w-[54%]")}>
        {report.publishedAt && (
          <Notice tone="success" text={t("staff.published", { instant: report.publishedAt })} />
        )}
        {!isHeld && !report.publishedAt && <Notice icon="lock" text={t("staff.claimForPages")} />}
        {isHeld && contract.pageCount > 0 && (
          <PageViewer key={JSON.stringify(location)} contract={contract} location={location} />
        )}
        {isHeld && <OriginalFiles contract={contract} />}
        {pageSheet}
      </View>
      <View className={classes("gap-3.5", isSideBySide && "flex-1")}>
        {isHeld && isEditing ? (
          <CorrectionForm
            itemId={itemId}
            contract={contract}
            onOpenPage={openSource}
            onClose={() => setEditing(false)}
          />
        ) : (
          <>
            <Section
              title={t("detail.details")}
              aside={isHeld && <TextButton label={common("edit")} onPress={() => setEditing(true)} />}
            >
              <Badge
                tone={contract.isConfirmed ? "success" : "warning"}
                label={t(contract.isConfirmed ? "staff.confirmed" : "staff.notConfirmed")}
              />
              <FieldList contract={contract} onOpenPage={isHeld ? openSource : undefined} />
            </Section>
            <ReviewFindings
              itemId={itemId}
              review={review}
              canEdit={isHeld}
              onOpenPage={isHeld ? openSheet : undefined}
            />
            <OfferSummary report={report} />
            {isHeld && <PublishButton itemId={itemId} />}
          </>
        )}
      </View>
    </View>
  );
}

export function ReviewPanel({ item, held }: WorkPanelProps): ReactNode {
  const query = useQuery(apiQuery(reviewEndpoints.get, { params: { id: item.id } }));
  return (
    <Loaded query={query}>
      {(review) => <ReviewContent itemId={item.id} review={review} isHeld={held} />}
    </Loaded>
  );
}
