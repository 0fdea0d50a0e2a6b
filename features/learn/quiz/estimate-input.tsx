import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Figure, Stats, Text } from "@/components/ui";
import { SliderTrack } from "@/components/ui/slider-track";
import { useText } from "@/features/learn/text";
import { useFormat } from "@/hooks/use-language";
import type { QuestionOfKind } from "@/shared/learn/questions";
import { formatQuantity } from "@/shared/learn/visuals";
import type { QuestionInputProps } from "./input-props";

export function EstimateInput({
  question,
  response,
  onChange,
  isRevealed,
}: QuestionInputProps<QuestionOfKind<"estimate">>): ReactNode {
  const t = useText();
  const format = useFormat();
  const { min, max, step, answer, tolerance } = question;
  const [estimate] = response;
  const formatValue = (value: number): string => formatQuantity(format, value, question.unit);

  if (isRevealed) {
    return (
      <Card>
        <Text variant="detail" color="muted" className="-mb-2">
          {t("quiz.correctAnswer")}
        </Text>
        <Figure value={formatValue(answer)} color="success" />
        {estimate !== undefined && (
          <Stats
            items={[
              { label: t("quiz.yourEstimate"), value: formatValue(estimate) },
              { label: t("quiz.tolerance"), value: `± ${formatValue(tolerance)}` },
            ]}
          />
        )}
        <Text>{question.explanation}</Text>
      </Card>
    );
  }
  const sliderValue = estimate ?? min;
  return (
    <Card className="gap-0">
      <Text variant="detail" color="muted">
        {t("quiz.yourEstimate")}
      </Text>
      <Figure value={formatValue(sliderValue)} color={estimate === undefined ? "muted" : "primary"} />
      <SliderTrack
        label={t("quiz.yourEstimate")}
        value={sliderValue}
        shown={formatValue(sliderValue)}
        min={min}
        max={max}
        step={step}
        onChange={(value) => onChange([value])}
      />
      <View className="flex-row justify-between">
        {[min, max].map((bound) => (
          <Text key={bound} variant="caption" color="muted">
            {formatValue(bound)}
          </Text>
        ))}
      </View>
    </Card>
  );
}
