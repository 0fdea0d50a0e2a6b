import type { ReactNode } from "react";
import { View } from "react-native";
import { Option } from "@/components/ui";
import { useText } from "@/features/learn/text";
import type { QuestionOfKind } from "@/shared/learn/questions";
import { Feedback } from "./feedback";
import type { QuestionInputProps } from "./input-props";
import { useShuffled } from "./use-shuffled";

type ChoiceInputProps = QuestionInputProps<Pick<QuestionOfKind<"choice">, "options">>;

export function ChoiceInput({ question, response, onChange, isRevealed }: ChoiceInputProps): ReactNode {
  const t = useText();
  const options = useShuffled(question.options);
  const [selectedIndex] = response;
  if (!isRevealed) {
    return (
      <View role="radiogroup" aria-label={t("quiz.options")} className="gap-2">
        {options.map(({ index, text }) => (
          <Option
            key={index}
            role="radio"
            label={text}
            checked={index === selectedIndex}
            onPress={() => onChange([index])}
          />
        ))}
      </View>
    );
  }
  return (
    <View className="gap-2">
      {options.map(({ index, isCorrect, ...option }) => {
        if (isCorrect)
          return <Feedback key={index} status="correct" verdict={t("quiz.correctAnswer")} {...option} />;
        if (index === selectedIndex)
          return <Feedback key={index} status="incorrect" verdict={t("quiz.yourAnswer")} {...option} />;
        return <Feedback key={index} status="neutral" {...option} />;
      })}
    </View>
  );
}
