import { type ReactNode, useState } from "react";
import { Icon, type IconName, Option, SearchBox, Sheet, Tappable, Text } from "@/components/ui";
import { CONTROL_BOX } from "@/components/ui/input";
import { useCommonText } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { type PickedFile, pickFile } from "@/lib/device/pick-file";
import { fold } from "@/shared/core/language";
import type { Choice, ChoiceFieldProps } from "./choice-fields";
import { FieldFrame, type FieldProps } from "./field-frame";
import { useField } from "./use-field";

interface PickerProps extends Omit<FieldProps, "name"> {
  picked: string | undefined;
  prompt: string;
  icon: IconName;
  error: string | undefined;
  onPress: () => void;
}

function Picker({ picked, prompt, icon, onPress, ...frame }: PickerProps): ReactNode {
  return (
    <FieldFrame {...frame}>
      <Tappable
        aria-label={`${frame.label}: ${picked ?? prompt}`}
        onPress={onPress}
        className={classes(CONTROL_BOX, "py-2", frame.error && "border-error")}
      >
        <Text color={picked ? "foreground" : "muted"} className="flex-1">
          {picked ?? prompt}
        </Text>
        <Icon name={icon} color="muted" />
      </Tappable>
    </FieldFrame>
  );
}

/** A long list shows only its start, and is narrowed by searching. */
const MOST_LISTED = 40;

/** One of many options, picked from a list that can be searched. */
export function SelectField({ name, options, onChoose, ...frame }: ChoiceFieldProps): ReactNode {
  const t = useCommonText();
  const { value, error, set } = useField<Choice["value"]>(name);
  const [search, setSearch] = useState<string>();
  const matches = search
    ? options.filter(({ label, detail = "" }) => fold(`${label} ${detail}`).includes(fold(search.trim())))
    : options;

  function choose(chosen: Choice["value"]): void {
    set(chosen);
    onChoose?.(chosen);
    setSearch(undefined);
  }

  return (
    <>
      <Picker
        {...frame}
        error={error}
        icon="expand-more"
        prompt={t("form.choose")}
        picked={options.find((option) => option.value === value)?.label}
        onPress={() => setSearch("")}
      />
      {search !== undefined && (
        <Sheet title={frame.label} onClose={() => setSearch(undefined)}>
          {options.length > 8 && <SearchBox value={search} onChange={setSearch} />}
          {matches.slice(0, MOST_LISTED).map(({ value: offered, ...option }) => (
            <Option
              key={String(offered)}
              role="radio"
              {...option}
              checked={offered === value}
              onPress={() => choose(offered)}
            />
          ))}
          {matches.length === 0 && <Text color="muted">{t("nothingFound")}</Text>}
          {matches.length > MOST_LISTED && <Text color="muted">{t("form.searchForMore")}</Text>}
        </Sheet>
      )}
    </>
  );
}

/** Holds a `PickedFile`, or null. */
export function FileField({ name, ...frame }: FieldProps): ReactNode {
  const t = useCommonText();
  const { value, error, set } = useField<PickedFile | null>(name);
  return (
    <Picker
      {...frame}
      error={error}
      icon="attach-file"
      prompt={t("form.chooseFile")}
      picked={value?.name}
      onPress={() => void pickFile().then((file) => file && set(file))}
    />
  );
}
