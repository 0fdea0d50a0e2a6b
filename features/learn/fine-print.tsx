import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";

/** Sources or assumptions, collapsed so that they do not compete with the lesson. */
export function FinePrint({ title, paragraphs }: { title: string; paragraphs: string[] }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  return (
    <View className="border-t border-border">
      <Tappable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2"
      >
        <Icon name="fact-check" size={18} color="muted" />
        <Text variant="detail" color="muted" strong className="flex-1">
          {title}
        </Text>
        <Icon name={isExpanded ? "expand-less" : "expand-more"} color="muted" />
      </Tappable>
      {isExpanded &&
        paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="detail" color="muted" className="pb-2">
            {paragraph}
          </Text>
        ))}
    </View>
  );
}
