import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Fact, Figure, Icon, ListCard, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import { useFormat } from "@/hooks/use-language";
import type { CardOfKind } from "@/shared/learn/lesson";
import { formatQuantity } from "@/shared/learn/visuals";
import { RichText } from "./rich-text";

export function KeyPoint({ text }: { text: string }): ReactNode {
  return (
    <Card className="flex-row border-0 bg-primary-soft">
      <Icon name="lightbulb-outline" size={24} color="primary" />
      <RichText text={text} />
    </Card>
  );
}

export function MistakeQuote({ quote }: { quote: string }): ReactNode {
  const t = useText();
  return (
    <Card className="flex-row rounded-bl border-0 bg-warning-soft">
      <Icon name="record-voice-over" size={26} color="warning" />
      <Text variant="reading" strong className="flex-1">
        {t("reader.quote", { quote })}
      </Text>
    </Card>
  );
}

export function WorkedExample({ card }: { card: CardOfKind<"example"> }): ReactNode {
  const format = useFormat();
  return (
    <>
      <ListCard>
        {card.rows.map(({ label, value, unit = "czk" }, index) => {
          const formattedValue = formatQuantity(format, value, unit);
          if (index < card.rows.length - 1) return <Fact key={index} label={label} value={formattedValue} />;
          return (
            <View key={index} className="py-3">
              <Text variant="detail" strong>
                {label}
              </Text>
              <Figure value={formattedValue} color={value < 0 ? "error" : "primary"} />
            </View>
          );
        })}
      </ListCard>
      <RichText text={card.conclusion} />
    </>
  );
}

export function Takeaways({ points }: { points: string[] }): ReactNode {
  return points.map((point, index) => (
    <Card key={point} className="flex-row">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-success-soft">
        <Text strong color="success" maxFontSizeMultiplier={1.2}>
          {index + 1}
        </Text>
      </View>
      <RichText text={point} />
    </Card>
  ));
}
