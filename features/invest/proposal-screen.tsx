import { useQuery } from "@tanstack/react-query";
import { Redirect, router } from "expo-router";
import { type ReactNode, useState } from "react";
import {
  Button,
  Chips,
  Divider,
  EmptyState,
  Figure,
  Hero,
  LoadedScreen,
  Notice,
  Screen,
  Section,
  Stats,
  Text,
} from "@/components/ui";
import { AdviserActions } from "@/features/consultations";
import { useAction } from "@/hooks/use-action";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { toast } from "@/lib/toast";
import { isAccountOpen, UNAVAILABLE_MESSAGES } from "@/shared/invest/account";
import { investEndpoints, type Proposal } from "@/shared/invest/endpoints";
import { isRiskierThan, MODEL_IDS, type ModelId, MODELS } from "@/shared/invest/models";
import { type Assessment, HORIZON_YEARS } from "@/shared/invest/suitability";
import { ProposalOutcomes } from "./proposal-outcomes";
import { FundsSection, LessonsSection, ReasonsCard } from "./proposal-sections";
import { accountQuery, cacheAccount, proposalQuery } from "./queries";
import { useText } from "./text";

function ModelHero({ modelId, isRecommended }: { modelId: ModelId; isRecommended: boolean }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const { name, targetWeights, minHorizonMonths } = MODELS[modelId];
  const sharesPercent = targetWeights.worldShares + targetWeights.emergingShares;
  return (
    <Hero>
      <Text variant="detail" color="on-hero">
        {t(isRecommended ? "proposal.recommended" : "proposal.chosen")}
      </Text>
      <Figure color="on-hero" value={name[language]} />
      <Divider className="my-1 bg-white/25" />
      <Stats
        onHero
        items={[
          { label: t("proposal.shares"), value: format.percent(sharesPercent) },
          { label: t("proposal.bonds"), value: format.percent(100 - sharesPercent) },
          { label: t("proposal.horizon"), value: t("proposal.minYears", { count: minHorizonMonths / 12 }) },
        ]}
      />
    </Hero>
  );
}

function ChooseModelButton({ modelId }: { modelId: ModelId }): ReactNode {
  const t = useText();
  const { data: account } = useQuery(accountQuery);
  const changeModel = useAction(async () => {
    const question = {
      title: t("proposal.changeTitle"),
      message: t("proposal.changeText"),
      confirm: t("proposal.change"),
    };
    if (!(await ask(question))) return;
    cacheAccount(await request(investEndpoints.changeModel, { body: { modelId } }));
    toast(t("proposal.changed"));
    router.dismissTo("/invest");
  });
  if (!account || !isAccountOpen(account)) {
    return (
      <Button
        needsNetwork
        label={t("open.title")}
        onPress={() => router.push({ pathname: "/invest/open", params: { modelId } })}
      />
    );
  }
  const isCurrent = account.modelId === modelId;
  return (
    <Button
      needsNetwork
      label={t(isCurrent ? "proposal.current" : "proposal.change")}
      disabled={isCurrent}
      busy={changeModel.busy}
      onPress={changeModel.run}
    />
  );
}

interface ModelProposalProps extends Proposal {
  assessment: Assessment;
  recommendedId: ModelId;
}

function ModelProposal({
  assessment,
  recommendedId,
  funds,
  unavailableReason,
}: ModelProposalProps): ReactNode {
  const t = useText();
  const language = useLanguage();
  const [modelId, setModelId] = useState(recommendedId);
  const options = MODEL_IDS.filter((id) => !isRiskierThan(id, recommendedId))
    .reverse()
    .map((id) => ({ value: id, label: MODELS[id].name[language] }));
  return (
    <Screen
      title={t("proposal.title")}
      footer={
        unavailableReason ? (
          <Notice tone="warning" text={UNAVAILABLE_MESSAGES[unavailableReason][language]} />
        ) : (
          <ChooseModelButton modelId={modelId} />
        )
      }
    >
      <ModelHero modelId={modelId} isRecommended={modelId === recommendedId} />
      {options.length > 1 && <Chips options={options} value={modelId} onChange={setModelId} />}
      <Section title={t("proposal.why", { model: MODELS[recommendedId].name[language].toLowerCase() })}>
        <ReasonsCard {...assessment} />
      </Section>
      <ProposalOutcomes modelId={modelId} horizonYears={HORIZON_YEARS[assessment.answers.horizon]} />
      {!unavailableReason && <FundsSection modelId={modelId} funds={funds} />}
      <LessonsSection lessonIds={["asset-mix", "crashes", "fees"]} />
    </Screen>
  );
}

function NoSuitableModel({ assessment }: { assessment: Assessment }): ReactNode {
  const t = useText();
  return (
    <Screen
      title={t("proposal.title")}
      footer={<AdviserActions topic="invest" context={t("proposal.noneTitle")} />}
    >
      <EmptyState icon="savings" title={t("proposal.noneTitle")} text={t("proposal.noneText")} />
      <ReasonsCard {...assessment} />
      <LessonsSection lessonIds={["reserve-first", "time-horizon"]} />
    </Screen>
  );
}

export function ProposalScreen(): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("proposal.title")} query={useQuery(proposalQuery)}>
      {({ assessment, ...proposal }) => {
        if (!assessment) return <Redirect href="/invest/questionnaire" />;
        if (!assessment.modelId) return <NoSuitableModel assessment={assessment} />;
        return (
          <ModelProposal
            key={assessment.modelId}
            {...proposal}
            assessment={assessment}
            recommendedId={assessment.modelId}
          />
        );
      }}
    </LoadedScreen>
  );
}
