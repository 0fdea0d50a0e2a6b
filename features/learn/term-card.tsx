import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Icon, Tappable, Text } from "@/components/ui";
import type { Course } from "@/shared/learn/endpoints";
import type { Term } from "@/shared/learn/lesson";
import { SourceList } from "./cards/source-list";
import { getLessonHref } from "./navigation";

/** A definition that opens the lesson card in which the term is explained. */
export function TermCard({ term, course }: { term: Term; course: Course }): ReactNode {
  const lesson = course.lessons.find(({ id }) => id === term.lessonId);
  return (
    <Card className="gap-2">
      <Tappable className="gap-2" onPress={() => router.push(getLessonHref(term.lessonId, term.stepIndex))}>
        <View className="gap-0.5">
          <Text strong>{term.name}</Text>
          <Text variant="detail">{term.definition}</Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon name="school" size={18} color="primary" />
          <Text variant="detail" color="primary" strong className="flex-1">
            {lesson?.title}
          </Text>
          <Icon name="chevron-right" color="primary" />
        </View>
      </Tappable>
      <SourceList course={course} sourceIds={term.sourceIds} />
    </Card>
  );
}
