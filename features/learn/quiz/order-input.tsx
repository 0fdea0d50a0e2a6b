import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import { classes } from "@/lib/classes";
import type { QuestionOfKind } from "@/shared/learn/questions";
import { Feedback } from "./feedback";
import type { QuestionInputProps } from "./input-props";
import { useShuffled } from "./use-shuffled";

interface RankedOptionProps {
  text: string;
  /** From 1, or 0 while the option is not selected. */
  rank: number;
  onPress: () => void;
}

function RankedOption({ text, rank, onPress }: RankedOptionProps): ReactNode {
  const isSelected = rank > 0;
  return (
    <Tappable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className={classes(
        "min-h-[52px] flex-row items-center gap-3 rounded-control border p-3",
        isSelected ? "border-primary bg-primary-soft" : "border-border bg-surface",
      )}
    >
      <View
        className={classes(
          "h-7 w-7 items-center justify-center rounded-full",
          isSelected ? "bg-primary" : "border border-dashed border-muted",
        )}
      >
        {isSelected && (
          <Text variant="detail" color="on-primary" strong maxFontSizeMultiplier={1.2}>
            {rank}
          </Text>
        )}
      </View>
      <Text className="flex-1">{text}</Text>
    </Tappable>
  );
}

export function OrderInput({
  question,
  response,
  onChange,
  isRevealed,
}: QuestionInputProps<QuestionOfKind<"order">>): ReactNode {
  const t = useText();
  const shuffledItems = useShuffled(question.items, { canKeepOrder: false });
  const getRank = (index: number): number => response.indexOf(index) + 1;

  function toggleItem(index: number): void {
    onChange(response.includes(index) ? response.filter((value) => value !== index) : [...response, index]);
  }

  return (
    <View className="gap-2">
      {isRevealed
        ? question.items.map(({ text, explanation }, index) => {
            const item = { text: `${index + 1}. ${text}`, explanation };
            if (!response.includes(index)) return <Feedback key={index} status="revealed" {...item} />;
            if (response[index] === index) return <Feedback key={index} status="correct" {...item} />;
            return (
              <Feedback
                key={index}
                status="incorrect"
                verdict={t("quiz.yourRank", { rank: getRank(index) })}
                {...item}
              />
            );
          })
        : shuffledItems.map(({ text, index }) => (
            <RankedOption key={index} text={text} rank={getRank(index)} onPress={() => toggleItem(index)} />
          ))}
    </View>
  );
}
