import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, Icon, ListCard, LoadedScreen, Screen, Section, Tappable, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import type { Plan } from "@/shared/negotiation/plan";
import type { Phrase } from "@/shared/negotiation/tips";
import { useMarks } from "./marks";
import { openOfferForm } from "./navigation";
import { getPlanQuery } from "./queries";
import { LARGE_TEXT, PhraseCard } from "./speech";
import { useText } from "./text";

interface QuestionRowProps {
  question: Phrase;
  isAsked: boolean;
  onToggle: () => void;
}

function QuestionRow({ question, isAsked, onToggle }: QuestionRowProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-checked={isAsked}
      onPress={onToggle}
      className={classes(
        "flex-row gap-3 rounded-card border p-4",
        isAsked ? "border-success-soft bg-success-soft" : "border-border bg-surface",
      )}
    >
      <Icon
        name={isAsked ? "check-circle" : "radio-button-unchecked"}
        size={30}
        color={isAsked ? "success" : "muted"}
      />
      <View className="flex-1 gap-1.5">
        <Text color={isAsked ? "muted" : "foreground"} className={LARGE_TEXT}>
          {question.text}
        </Text>
        {question.czech !== null && (
          <Text variant="reading" color="muted" accessibilityLanguage="cs">
            {question.czech}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

function QuestionList({ questions }: Pick<Plan, "questions">): ReactNode {
  const t = useText();
  const { markedIds, toggleMark } = useMarks("asked");
  const askedQuestions = questions.filter(({ id }) => markedIds.has(id));
  const progress = t("tips.progress", { done: askedQuestions.length, total: questions.length });
  return (
    <Section title={t("meeting.questions")} aside={<Text color="muted">{progress}</Text>}>
      {questions.map((question) => (
        <QuestionRow
          key={question.id}
          question={question}
          isAsked={markedIds.has(question.id)}
          onToggle={() => toggleMark(question.id)}
        />
      ))}
      {askedQuestions.length > 0 && (
        <Button
          variant="plain"
          label={t("meeting.reset")}
          onPress={() => askedQuestions.forEach(({ id }) => toggleMark(id))}
        />
      )}
    </Section>
  );
}

function PrivateLimit({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const format = useFormat();
  const [isVisible, setVisible] = useState(false);
  return (
    <>
      <Button
        variant="soft"
        icon={isVisible ? "visibility-off" : "visibility"}
        label={t(isVisible ? "meeting.hideLimit" : "meeting.showLimit")}
        onPress={() => setVisible(!isVisible)}
      />
      {isVisible ? (
        <>
          <ListCard>
            {plan.rates.map(({ id, title, ratePct }) => (
              <View key={id} className="flex-row items-baseline justify-between gap-3 py-3">
                <Text variant="reading" className="shrink">
                  {title}
                </Text>
                <Text strong tabular className={LARGE_TEXT}>
                  {format.rate(ratePct)}
                </Text>
              </View>
            ))}
          </ListCard>
          <PhraseCard isLarge label={t("meeting.closing")} phrase={plan.closing} />
        </>
      ) : (
        <Text variant="detail" color="muted" className="text-center">
          {t("meeting.limitHint")}
        </Text>
      )}
    </>
  );
}

export function MeetingScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getPlanQuery(id));
  return (
    <LoadedScreen title={t("meeting.title")} query={query}>
      {(plan) => (
        <Screen
          kind="close"
          title={t("meeting.title")}
          footer={
            <Button
              needsNetwork
              icon="edit-note"
              label={t("meeting.recordOffer")}
              onPress={() => openOfferForm({ caseId: id })}
            />
          }
        >
          <PhraseCard isLarge label={t("plan.sayFirst")} phrase={plan.opening} />
          <QuestionList questions={plan.questions} />
          {plan.rates.length > 0 ? (
            <PrivateLimit plan={plan} />
          ) : (
            <PhraseCard isLarge label={t("meeting.closing")} phrase={plan.closing} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
