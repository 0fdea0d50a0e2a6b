import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Sheet, Text } from "@/components/ui";
import { profileQuery } from "@/features/health";
import { useText } from "@/features/learn/text";
import { LessonTool } from "@/features/learn/tools";
import { LessonVisual } from "@/features/learn/visuals/lesson-visual";
import type { Course } from "@/shared/learn/endpoints";
import type { LessonCard } from "@/shared/learn/lesson";
import { GuessExercise, ScamExercise, SortExercise } from "./exercises";
import { RichText, TermPressContext } from "./rich-text";
import { SourceList } from "./source-list";
import { KeyPoint, MistakeQuote, Takeaways, WorkedExample } from "./text-cards";

interface CardContentProps {
  card: LessonCard;
  course: Course;
}

/** The part of a card that is specific to its kind. */
function CardDetail({ card, course }: CardContentProps): ReactNode {
  const profile = useQuery(profileQuery).data;
  switch (card.kind) {
    case "idea":
      return (
        <>
          {card.visual && <LessonVisual visual={card.visual} />}
          <KeyPoint text={card.keyPoint} />
        </>
      );
    case "picture":
      return <RichText text={card.text} inset={<LessonVisual visual={card.visual} />} />;
    case "example":
      return <WorkedExample card={card} />;
    case "tool":
      return (
        <RichText
          text={card.text}
          inset={<LessonTool toolId={card.toolId} reference={course.toolReference} profile={profile} />}
        />
      );
    case "guess":
      return <GuessExercise card={card} />;
    case "sort":
      return <SortExercise card={card} />;
    case "scam":
      return <ScamExercise card={card} />;
    case "takeaways":
      return <Takeaways points={card.points} />;
    case "situation":
    case "mistake":
    case "plan":
      return null;
  }
}

export function CardContent({ card, course }: CardContentProps): ReactNode {
  const t = useText();
  const [openTermId, setOpenTermId] = useState<string>();
  const openTerm = course.terms.find(({ id }) => id === openTermId);
  return (
    <TermPressContext value={setOpenTermId}>
      <View className="gap-1">
        <Text variant="eyebrow" color={card.kind === "mistake" ? "warning" : "primary"}>
          {t(`cards.${card.kind}`)}
        </Text>
        <Text variant="title">{card.kind === "takeaways" ? t("reader.takeaways") : card.title}</Text>
      </View>
      {card.kind === "mistake" && <MistakeQuote quote={card.quote} />}
      {card.kind !== "takeaways" && card.kind !== "picture" && card.kind !== "tool" && (
        <RichText text={card.text} />
      )}
      <CardDetail card={card} course={course} />
      <SourceList course={course} sourceIds={card.sourceIds} />
      {openTerm && (
        <Sheet title={openTerm.name} onClose={() => setOpenTermId(undefined)}>
          <Text variant="reading">{openTerm.definition}</Text>
          <SourceList course={course} sourceIds={openTerm.sourceIds} />
        </Sheet>
      )}
    </TermPressContext>
  );
}
