import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import { MissingScreen } from "@/components/shell/fallback-screens";
import { Badge, Button, LoadedScreen, Screen, StepDashes } from "@/components/ui";
import { getRehearsalsQuery } from "@/features/negotiation/queries";
import { BankerBubble } from "@/features/negotiation/speech";
import { useText } from "@/features/negotiation/text";
import { useCommonText } from "@/hooks/use-language";
import {
  getCurrentStep,
  playBestReplies,
  type Rehearsal,
  type Reply,
  type Step,
  type Turn,
} from "@/shared/negotiation/rehearsal";
import { CurrentOffer, ReplyOptions, ReplyOutcome } from "./conversation";
import { IntroScreen } from "./intro-screen";
import { ResultScreen } from "./result-screen";

interface StepScreenProps {
  rehearsal: Rehearsal;
  previousTurns: Turn[];
  step: Step;
  onContinue: (turns: Turn[]) => void;
}

function StepScreen({ rehearsal, previousTurns, step, onContinue }: StepScreenProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const scrollRef = useRef<ScrollView>(null);
  const [reply, setReply] = useState<Reply>();
  const turns = reply ? [...previousTurns, { step, reply }] : previousTurns;
  return (
    <Screen
      kind="close"
      refreshable={false}
      scrollRef={scrollRef}
      title={<StepDashes step={previousTurns.length + 1} steps={playBestReplies(rehearsal, turns).length} />}
      actions={<Badge label={t("rehearsal.practice")} className="px-2.5" />}
      footer={
        reply && (
          <Button
            label={reply.nextStepId ? common("continue") : t("rehearsal.showResult")}
            onPress={() => onContinue(turns)}
          />
        )
      }
    >
      <CurrentOffer rehearsal={rehearsal} turns={turns} />
      <BankerBubble label={t("rehearsal.banker")} text={step.prompt} />
      {reply ? (
        // On a small phone the feedback would otherwise appear below the visible area.
        <View onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}>
          <ReplyOutcome step={step} reply={reply} />
        </View>
      ) : (
        <ReplyOptions step={step} onSelect={setReply} />
      )}
    </Screen>
  );
}

function RehearsalPlayer({ rehearsal, caseId }: { rehearsal: Rehearsal; caseId?: string }): ReactNode {
  const [turns, setTurns] = useState<Turn[]>();
  if (!turns) return <IntroScreen rehearsal={rehearsal} onStart={() => setTurns([])} />;
  const step = getCurrentStep(rehearsal, turns);
  if (!step)
    return (
      <ResultScreen rehearsal={rehearsal} turns={turns} caseId={caseId} onRestart={() => setTurns([])} />
    );
  return (
    <StepScreen key={step.id} rehearsal={rehearsal} previousTurns={turns} step={step} onContinue={setTurns} />
  );
}

export function RehearsalScreen(): ReactNode {
  const t = useText();
  const { id, caseId } = useLocalSearchParams<{ id: string; caseId?: string }>();
  const query = useQuery(getRehearsalsQuery(caseId));
  return (
    <LoadedScreen title={t("rehearsal.practice")} query={query}>
      {({ items }) => {
        const rehearsal = items.find((item) => item.id === id);
        return rehearsal ? <RehearsalPlayer rehearsal={rehearsal} caseId={caseId} /> : <MissingScreen />;
      }}
    </LoadedScreen>
  );
}
