import type { ComponentProps, ComponentType, ReactNode } from "react";
import { CheckField, ChoiceField, YesNoField } from "./choice-fields";
import { DayField } from "./day-field";
import { CountField, MoneyField, NumberField, PercentField, SliderField } from "./number-fields";
import { SelectField } from "./picker-fields";
import { TextField } from "./text-field";

function CustomField({ content }: { name: string; content: ReactNode }): ReactNode {
  return content;
}

const CONTROLS = {
  text: TextField,
  money: MoneyField,
  number: NumberField,
  percent: PercentField,
  count: CountField,
  slider: SliderField,
  day: DayField,
  choice: ChoiceField,
  select: SelectField,
  yesNo: YesNoField,
  check: CheckField,
  custom: CustomField,
};

type Controls = typeof CONTROLS;

/** A field as data: its control's name, and that control's props. */
export type FieldSpec = {
  [Type in keyof Controls]: { type: Type } & ComponentProps<Controls[Type]>;
}[keyof Controls];

/** `false` leaves a field out, so one can depend on an earlier answer. */
export type FieldList = (FieldSpec | false)[];

export function Fields({ fields }: { fields: FieldList }): ReactNode {
  return fields.map((field) => {
    if (!field) return null;
    const { type, ...props } = field;
    const Control = CONTROLS[type] as ComponentType<typeof props>;
    return <Control key={props.name} {...props} />;
  });
}
