import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { sum } from "@/shared/core/money";
import { type KindCounts, QUEUE_VIEWS, type QueueFilter, type QueueView } from "@/shared/queue/endpoints";
import { KindFilter } from "./kind-filter";
import { useText } from "./text";
import type { WorkKinds } from "./work-kind";

interface ViewTabProps {
  view: QueueView;
  /** Undefined when the view is not counted. */
  count: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function ViewTab({ view, count, isSelected, onPress }: ViewTabProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const color = isSelected ? "primary" : "foreground";
  // Finished items are counted only in a search, so their tab always has its icon and adds only a nonzero count.
  const isDoneView = view === "done";
  const showsCount = count !== undefined && (!isDoneView || count > 0);
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={classes(
        "grow items-center rounded-control border px-1 py-2",
        isSelected ? "border-primary bg-primary-soft" : "border-border bg-surface",
      )}
    >
      <View className="min-h-7 min-w-12 flex-row items-center justify-center gap-1">
        {isDoneView && <Icon name="done-all" color={color} />}
        {!isDoneView && !showsCount && <Icon name="more-horiz" color={color} />}
        {showsCount && (
          <Text strong tabular color={color} className="text-[20px] leading-[28px]">
            {format.number(count)}
          </Text>
        )}
      </View>
      <Text variant="caption" strong color={isSelected ? "primary" : "muted"}>
        {t(`views.${view}`)}
      </Text>
    </Tappable>
  );
}

interface QueueFiltersProps {
  kinds: WorkKinds;
  counts: KindCounts[] | undefined;
  filter: QueueFilter;
  onChange: (changes: Partial<QueueFilter>) => void;
}

export function QueueFilters({ kinds, counts, filter, onChange }: QueueFiltersProps): ReactNode {
  const t = useText();
  const language = useLanguage();

  function countView(view: QueueView): number | undefined {
    if (!counts || (view === "done" && !filter.search)) return undefined;
    return sum(counts.map((kindCounts) => kindCounts[view]));
  }

  const isViewCounted = countView(filter.view) !== undefined;
  const kindOptions = Object.entries(kinds).flatMap(([kind, { label }]) => {
    if (!label) return [];
    if (!isViewCounted) return { value: kind, label: label[language] };
    const count = counts?.find((kindCounts) => kindCounts.kind === kind)?.[filter.view] ?? 0;
    return count > 0 || kind === filter.kind ? { value: kind, label: `${label[language]} · ${count}` } : [];
  });

  return (
    <>
      <View role="radiogroup" aria-label={t("title")} className="flex-row flex-wrap gap-2">
        {QUEUE_VIEWS.map((view) => (
          <ViewTab
            key={view}
            view={view}
            count={countView(view)}
            isSelected={view === filter.view}
            onPress={() => onChange({ view, kind: undefined })}
          />
        ))}
      </View>
      {kindOptions.length > 0 && (
        <KindFilter
          options={[{ value: undefined, label: t("allKinds") }, ...kindOptions]}
          value={filter.kind}
          onChange={(kind) => onChange({ kind })}
        />
      )}
    </>
  );
}
