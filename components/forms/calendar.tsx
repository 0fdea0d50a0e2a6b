import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Icon, IconButton, Tappable, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useCommonText, useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { addMonths, addYears, type Day, getMonthStart, listMonthGridDays } from "@/shared/core/days";

export interface CalendarProps {
  selectedDay: Day | undefined;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
}

const YEARS_PER_PAGE = 24;
/** Each view's page length and the labels of its arrows. */
const VIEWS = {
  days: { monthsPerPage: 1, previous: "calendar.previousMonth", next: "calendar.nextMonth" },
  years: {
    monthsPerPage: YEARS_PER_PAGE * 12,
    previous: "calendar.previousYears",
    next: "calendar.nextYears",
  },
} as const;
const YEAR_OFFSETS = Array.from({ length: YEARS_PER_PAGE }, (_, index) => index - YEARS_PER_PAGE / 2);

interface CellProps {
  text: string;
  label: string;
  isSelected: boolean;
  isToday?: boolean;
  disabled: boolean;
  className: string;
  onPress: () => void;
}

function Cell({ text, label, isSelected, isToday, className, ...props }: CellProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      className={classes(
        "h-12 items-center justify-center rounded-xl",
        isToday && "border border-border",
        isSelected && "bg-primary",
        className,
      )}
      {...props}
    >
      <Text color={isSelected ? "on-primary" : "foreground"} strong={isSelected} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Tappable>
  );
}

/** Not react-native-ui-datepicker, whose arrows have fixed English accessibility labels. */
export function Calendar({
  selectedDay,
  min = "1900-01-01",
  max = "2199-12-31",
  onPick,
}: CalendarProps): ReactNode {
  const t = useCommonText();
  const format = useFormat();
  const today = useToday();
  const clampDay = (day: Day): Day => (day < min ? min : day > max ? max : day);
  const [month, setMonth] = useState(() => getMonthStart(clampDay(selectedDay ?? today)));
  const [view, setView] = useState<keyof typeof VIEWS>("days");
  const { monthsPerPage, previous, next } = VIEWS[view];
  const gridDays = listMonthGridDays(month);

  function showMonth(day: Day): void {
    setMonth(getMonthStart(clampDay(day)));
  }

  function renderDay(day: Day): ReactNode {
    if (getMonthStart(day) !== month) return <View key={day} className="h-12 w-[14.28%]" />;
    return (
      <Cell
        key={day}
        className="w-[14.28%]"
        text={String(Number(day.slice(8)))}
        label={format.day(day)}
        isSelected={day === selectedDay}
        isToday={day === today}
        disabled={clampDay(day) !== day}
        onPress={() => onPick(day)}
      />
    );
  }

  function renderYear(offset: number): ReactNode {
    const targetMonth = addYears(month, offset);
    const year = targetMonth.slice(0, 4);
    return (
      <Cell
        key={year}
        className="w-1/4"
        text={year}
        label={year}
        isSelected={offset === 0}
        disabled={!clampDay(targetMonth).startsWith(year)}
        onPress={() => {
          showMonth(targetMonth);
          setView("days");
        }}
      />
    );
  }

  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1 items-start" aria-live="polite">
          <Tappable
            aria-label={t("calendar.chooseYear", { month })}
            aria-expanded={view === "years"}
            className="min-h-11 flex-row items-center gap-1"
            onPress={() => setView(view === "days" ? "years" : "days")}
          >
            <Text strong color="primary" className="shrink">
              {format.monthAndYear(month)}
            </Text>
            <Icon name={view === "days" ? "expand-more" : "expand-less"} color="primary" />
          </Tappable>
        </View>
        <IconButton
          icon="chevron-left"
          label={t(previous)}
          disabled={month === getMonthStart(min)}
          onPress={() => showMonth(addMonths(month, -monthsPerPage))}
        />
        <IconButton
          icon="chevron-right"
          label={t(next)}
          disabled={month === getMonthStart(max)}
          onPress={() => showMonth(addMonths(month, monthsPerPage))}
        />
      </View>
      <View aria-hidden className="h-7 flex-row items-center">
        {view === "days" &&
          gridDays.slice(0, 7).map((day) => (
            <Text
              key={day}
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.2}
              className="flex-1 text-center"
            >
              {format.weekday(day)}
            </Text>
          ))}
      </View>
      <View className="flex-row flex-wrap">
        {view === "days" ? gridDays.map(renderDay) : YEAR_OFFSETS.map(renderYear)}
      </View>
    </View>
  );
}
