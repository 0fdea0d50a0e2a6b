import type { ReactNode } from "react";
import { View } from "react-native";
import { Segments, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import type { QuestionOfKind } from "@/shared/learn/questions";
import { Feedback } from "./feedback";
import type { QuestionInputProps } from "./input-props";
import { useShuffled } from "./use-shuffled";

type SortQuestion = QuestionOfKind<"sort">;

interface SortFeedbackProps {
  item: SortQuestion["items"][number];
  groups: string[];
  selectedGroupIndex: number | undefined;
}

export function SortFeedback({ item, groups, selectedGroupIndex }: SortFeedbackProps): ReactNode {
  const t = useText();
  const { groupIndex, ...texts } = item;
  const group = groups[groupIndex];
  if (selectedGroupIndex === undefined) return <Feedback status="revealed" verdict={group} {...texts} />;
  const status = selectedGroupIndex === groupIndex ? "correct" : "incorrect";
  return <Feedback status={status} verdict={t(`sort.${status}`, { group })} {...texts} />;
}

export function SortInput({
  question,
  response,
  onChange,
  isRevealed,
}: QuestionInputProps<SortQuestion>): ReactNode {
  const items = useShuffled(question.items);
  const options = question.groups.map((label, value) => ({ label, value }));

  function selectGroup(itemIndex: number, groupIndex: number): void {
    onChange(question.items.map((_item, index) => (index === itemIndex ? groupIndex : response[index])));
  }

  return (
    <View className={isRevealed ? "gap-2" : "gap-4"}>
      {items.map(({ index, ...item }) =>
        isRevealed ? (
          <SortFeedback
            key={index}
            item={item}
            groups={question.groups}
            selectedGroupIndex={response[index]}
          />
        ) : (
          <View key={index} className="gap-2">
            <Text>{item.text}</Text>
            <Segments
              label={item.text}
              options={options}
              value={response[index]}
              onChange={(groupIndex) => selectGroup(index, groupIndex)}
            />
          </View>
        ),
      )}
    </View>
  );
}
