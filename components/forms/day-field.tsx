import { type ReactNode, useState } from "react";
import { IconButton, Sheet } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { isDay } from "@/shared/core/days";
import { readDay } from "@/shared/core/typed-text";
import { Calendar, type CalendarProps } from "./calendar";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";
import { useField } from "./use-field";

function asWritten(text: string): string {
  return isDay(text) ? text.split("-").reverse().map(Number).join(". ") : text;
}

/** A day that is typed or picked. `min` and `max` limit the calendar; the schema has the last word. */
export function DayField({ min, max, ...field }: FieldProps & Pick<CalendarProps, "min" | "max">): ReactNode {
  const t = useCommonText();
  const { value, set } = useField<string | null>(field.name);
  const [picking, setPicking] = useState(false);
  const read = readDay(value ?? "");
  return (
    <>
      <TextField
        {...field}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        placeholder={t("form.dayShape")}
        show={asWritten}
        after={
          <IconButton
            icon="calendar-today"
            color="primary"
            label={t("calendar.open")}
            onPress={() => setPicking(true)}
            className="-mr-3"
          />
        }
      />
      {picking && (
        <Sheet title={field.label} onClose={() => setPicking(false)}>
          <Calendar
            selectedDay={"day" in read ? read.day : undefined}
            min={min}
            max={max}
            onPick={(day) => {
              set(day);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
