import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingScreen } from "@/components/shell/fallback-screens";
import { LoadedScreen } from "@/components/ui";
import { meQuery } from "@/features/accounts";
import { healthQuery } from "@/features/health";
import { useToday } from "@/hooks/use-connection";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import type { User } from "@/shared/accounts";
import { addDays } from "@/shared/core/days";
import type { Asset, HealthReport } from "@/shared/health";
import {
  type Category,
  CATEGORY_NAMES,
  type DraftAnswers,
  getDefinition,
  insuranceEndpoints,
  prefillAnswers,
  type QuoteRequest,
} from "@/shared/insurance";
import type { PrefillSource } from "@/shared/insurance/definition";
import { cacheQuote, getQuoteQuery } from "./queries";
import { QuoteWizard } from "./quote-wizard";
import { useText } from "./text";
import { findDefaultAsset, useAssetOptions } from "./use-asset-options";
import { useCategoryParam } from "./use-category-param";

/** Leaves the insurer a working day to confirm, also over a weekend. */
const DEFAULT_START_OFFSET_DAYS = 5;

async function submitQuote(body: QuoteRequest): Promise<void> {
  const quote = await request(insuranceEndpoints.createQuote, { body });
  cacheQuote(quote);
  router.dismissTo(`/quotes/${quote.id}`);
}

interface PrefilledWizardProps {
  category: Category;
  title: string;
  report: HealthReport;
  user: User;
  savedAnswers?: DraftAnswers;
}

function PrefilledWizard({ category, title, report, user, savedAnswers }: PrefilledWizardProps): ReactNode {
  const t = useText();
  const today = useToday();
  const { assetId } = useLocalSearchParams<{ assetId?: string }>();
  const options = useAssetOptions(report.assets, category);

  function getPrefillSource(asset: Asset | undefined): PrefillSource {
    return {
      ...user.address,
      asset,
      profile: report.profile,
      lifeCoverCzk: report.life.coverCzk || undefined,
    };
  }

  /** Includes undefined values, which clear the previous asset's answers. */
  function getAnswers(assetChoice: string): DraftAnswers {
    const asset = report.assets.find(({ id }) => id === assetChoice);
    return getDefinition(category).prefillAnswers(getPrefillSource(asset));
  }

  const answers: DraftAnswers = savedAnswers ?? {
    startDate: category === "travel" ? "" : addDays(today, DEFAULT_START_OFFSET_DAYS),
    ...prefillAnswers(category, getPrefillSource(findDefaultAsset(report.assets, category, assetId))),
  };
  // The asset of `savedAnswers` may have been removed.
  const initialAssetId = options.find(({ value }) => value === answers.assetId)?.value;
  return (
    <QuoteWizard
      category={category}
      title={title}
      initialAnswers={{ ...answers, assetId: initialAssetId }}
      assetPicker={options.length > 0 ? { options, getAnswers } : undefined}
      submitLabel={t("wizard.submit")}
      onSubmit={submitQuote}
    />
  );
}

function WizardLoader(props: Pick<PrefilledWizardProps, "category" | "savedAnswers">): ReactNode {
  const title = CATEGORY_NAMES[props.category][useLanguage()];
  const userQuery = useQuery(meQuery);
  return (
    <LoadedScreen title={title} query={useQuery(healthQuery)}>
      {(report) => (
        <LoadedScreen title={title} query={userQuery}>
          {(user) => <PrefilledWizard {...props} title={title} report={report} user={user} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}

export function NewQuoteScreen(): ReactNode {
  const category = useCategoryParam();
  return category ? <WizardLoader category={category} /> : <MissingScreen />;
}

export function EditQuoteScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t("offers.editAnswers")} query={useQuery(getQuoteQuery(id))}>
      {({ category, answers }) => <WizardLoader category={category} savedAnswers={answers} />}
    </LoadedScreen>
  );
}
