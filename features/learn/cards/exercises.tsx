import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button, Card, IconTile, Notice, Option, Text } from "@/components/ui";
import { ChoiceInput } from "@/features/learn/quiz/choice-input";
import { Feedback } from "@/features/learn/quiz/feedback";
import { SortFeedback } from "@/features/learn/quiz/sort-input";
import { useShuffled } from "@/features/learn/quiz/use-shuffled";
import { useText } from "@/features/learn/text";
import type { CardOfKind } from "@/shared/learn/lesson";
import type { QuestionResponse } from "@/shared/learn/questions";

export function GuessExercise({ card }: { card: CardOfKind<"guess"> }): ReactNode {
  const [response, setResponse] = useState<QuestionResponse>([]);
  return (
    <ChoiceInput
      question={card}
      response={response}
      onChange={setResponse}
      isRevealed={response.length > 0}
    />
  );
}

/** Shows one item at a time, with the feedback on the latest answer directly under it. */
export function SortExercise({ card }: { card: CardOfKind<"sort"> }): ReactNode {
  const t = useText();
  const items = useShuffled(card.items);
  const [selectedGroups, setSelectedGroups] = useState<number[]>([]);
  const currentItem = items[selectedGroups.length];
  const correctCount = items.filter((item, index) => item.groupIndex === selectedGroups[index]).length;
  return (
    <View className="gap-2">
      {currentItem ? (
        <Card className="gap-2 border-primary bg-background">
          <Text
            variant="caption"
            color="muted"
            className="text-center"
          >{`${selectedGroups.length + 1} / ${items.length}`}</Text>
          <View className="min-h-20 justify-center pb-1">
            <Text variant="section" className="text-center">
              {currentItem.text}
            </Text>
          </View>
          {card.groups.map((group, groupIndex) => (
            <Button
              key={group}
              variant="soft"
              label={group}
              className="min-h-11"
              onPress={() => setSelectedGroups([...selectedGroups, groupIndex])}
            />
          ))}
        </Card>
      ) : (
        <Notice
          icon="replay"
          title={t("score", { correctCount, totalCount: items.length })}
          text={t("sort.restart")}
          onPress={() => setSelectedGroups([])}
        />
      )}
      {items
        .slice(0, selectedGroups.length)
        .map((item, index) => (
          <SortFeedback
            key={item.text}
            item={item}
            groups={card.groups}
            selectedGroupIndex={selectedGroups[index]}
          />
        ))
        .reverse()}
    </View>
  );
}

export function ScamExercise({ card }: { card: CardOfKind<"scam"> }): ReactNode {
  const t = useText();
  const [markedLines, setMarkedLines] = useState<Record<number, boolean>>({});
  const [isRevealed, setIsRevealed] = useState(false);
  const lines = card.lines.map((line, index) => ({ ...line, isMarked: markedLines[index] ?? false }));
  const warningSigns = lines.filter((line) => line.isWarningSign);

  if (isRevealed) {
    const markedCount = warningSigns.filter((line) => line.isMarked).length;
    return (
      <View className="gap-2">
        <Notice icon="flag" title={t("scam.result", { markedCount, totalCount: warningSigns.length })} />
        {lines.map(({ isMarked, isWarningSign, ...line }) => {
          const status = isMarked === isWarningSign ? "correct" : "incorrect";
          const verdict = t(`scam.${isWarningSign ? "warningSign" : "harmless"}.${status}`);
          const isHighlighted = isMarked || isWarningSign;
          return (
            <Feedback
              key={line.text}
              status={isHighlighted ? status : "neutral"}
              verdict={verdict}
              {...line}
            />
          );
        })}
      </View>
    );
  }
  return (
    <Card className="gap-2 bg-background p-3">
      <View className="flex-row items-center gap-3 pb-1">
        <IconTile name="mail-outline" tone="warning" />
        <Text strong className="flex-1">
          {card.sender}
        </Text>
      </View>
      {lines.map(({ text, isMarked }, index) => (
        <Option
          key={text}
          role="checkbox"
          label={text}
          checked={isMarked}
          onPress={() => setMarkedLines({ ...markedLines, [index]: !isMarked })}
        />
      ))}
      <Button variant="soft" icon="flag" label={t("scam.reveal")} onPress={() => setIsRevealed(true)} />
    </Card>
  );
}
