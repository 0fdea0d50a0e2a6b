import type { ReactNode } from "react";
import DateTimePicker from "react-native-ui-datepicker";
import { Icon } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import type { Day } from "@/shared/core/days";
import dayjs from "dayjs";

export interface CalendarProps {
  day: Day | undefined;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
}

export function Calendar({ day, min, max, onPick }: CalendarProps): ReactNode {
  const palette = usePalette();
  const label = { color: palette.foreground, fontFamily: "Inter_400Regular", fontSize: 15 };
  const heading = { ...label, fontFamily: "Inter_600SemiBold", fontSize: 16 };
  const chosen = { backgroundColor: palette.primary, borderRadius: 12 };
  const chosenLabel = { color: palette["on-primary"] };
  return (
    <DateTimePicker
      mode="single"
      locale={useLanguage()}
      firstDayOfWeek={1}
      date={day}
      minDate={min}
      maxDate={max}
      // The picker reads and writes days in the device's own time zone.
      onChange={({ date }) => onPick(dayjs(date).format("YYYY-MM-DD"))}
      components={{
        IconPrev: <Icon name="chevron-left" size={32} />,
        IconNext: <Icon name="chevron-right" size={32} />,
      }}
      styles={{
        day_label: label,
        month_label: label,
        year_label: label,
        month_selector_label: heading,
        year_selector_label: heading,
        weekday_label: { ...label, color: palette.muted, fontSize: 12 },
        today: { borderWidth: 1, borderColor: palette.border, borderRadius: 12 },
        disabled: { opacity: 0.3 },
        selected: chosen,
        selected_month: chosen,
        selected_year: chosen,
        selected_label: chosenLabel,
        selected_month_label: chosenLabel,
        selected_year_label: chosenLabel,
      }}
    />
  );
}
