import { createContext, type ReactNode, use } from "react";
import { type TextStyle, View } from "react-native";
import { Text } from "@/components/ui";
import { getInlineLinkKeyHandlers } from "@/components/ui/key-handlers";
import { parseSpans, type TextSpan } from "@/shared/learn/lesson-text";

/** Receives the id of a tapped glossary term. */
export const TermPressContext = createContext<((termId: string) => void) | undefined>(undefined);

const TERM_STYLE: TextStyle = { textDecorationLine: "underline", textDecorationStyle: "dotted" };

function Span({ text, isBold, termId }: TextSpan): ReactNode {
  const onTermPress = use(TermPressContext);
  if (termId) {
    const openTerm = (): void => onTermPress?.(termId);
    return (
      <Text
        variant="reading"
        color="primary"
        role="link"
        style={TERM_STYLE}
        onPress={openTerm}
        {...getInlineLinkKeyHandlers(openTerm)}
      >
        {text}
      </Text>
    );
  }
  return isBold ? (
    <Text variant="reading" strong>
      {text}
    </Text>
  ) : (
    text
  );
}

interface RichTextProps {
  text: string;
  /** Rendered after the first paragraph. */
  inset?: ReactNode;
}

export function RichText({ text, inset }: RichTextProps): ReactNode {
  const [firstParagraph, ...otherParagraphs] = text.split("\n\n").map((paragraph) => (
    <Text key={paragraph} variant="reading">
      {parseSpans(paragraph).map((span, index) => (
        <Span key={index} {...span} />
      ))}
    </Text>
  ));
  return (
    <View className="shrink gap-3.5">
      {firstParagraph}
      {inset}
      {otherParagraphs}
    </View>
  );
}
