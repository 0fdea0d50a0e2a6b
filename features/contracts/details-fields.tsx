import { Fragment, type ReactNode } from "react";
import { Fields, type FieldSpec } from "@/components/forms";
import { Icon, Section, Tappable, Text } from "@/components/ui";
import { classes } from "@/lib/classes";
import type { Contract } from "@/shared/contracts";
import {
  contractDetailsSchema,
  FIELD_GROUPS,
  type FieldName,
  fieldNameSchema,
  getFieldGroups,
} from "@/shared/contracts/details";
import type { FieldSource } from "@/shared/contracts/field-source";
import { formatQuote } from "./format-quote";
import type { PageLocation } from "./page-viewer";
import { useText } from "./text";
import { getControl, useFieldText } from "./use-field-text";

const kindSchema = contractDetailsSchema.pick({ type: true, category: true });

export type DetailsValues = Record<string, string>;

export function getInitialValues({ fields, isConfirmed }: Contract): DetailsValues {
  const emptyValues = Object.fromEntries(fieldNameSchema.options.map((name) => [name, ""]));
  // "other" is also the type of a contract that could not be read, so the client has to choose.
  return { ...emptyValues, ...fields, ...(!isConfirmed && fields.type === "other" && { type: "" }) };
}

function SourceQuote({ source, onPress }: { source: FieldSource; onPress: () => void }): ReactNode {
  const t = useText();
  const { page, quote, isUncertain } = source;
  return (
    <Tappable
      onPress={onPress}
      className={classes(
        "min-h-11 flex-row items-center gap-2",
        isUncertain ? "-mt-1 rounded-control bg-warning-soft px-3 py-1.5" : "-mb-1 -mt-3",
      )}
    >
      <Icon
        name={isUncertain ? "warning-amber" : "find-in-page"}
        size={18}
        color={isUncertain ? "warning" : "primary"}
      />
      <Text variant="caption" color={isUncertain ? "warning" : "muted"} numberOfLines={2} className="flex-1">
        {t(isUncertain ? "form.uncertainSource" : "form.source", { page, quote: formatQuote(quote) })}
      </Text>
    </Tappable>
  );
}

interface DetailsFieldsProps {
  contract: Contract;
  values: DetailsValues;
  onOpenPage: (location: PageLocation) => void;
}

/** The form fields for the type and category in `values`, each with the words that it was read from. */
export function DetailsFields({ contract, values, onOpenPage }: DetailsFieldsProps): ReactNode {
  const t = useText();
  const kind = kindSchema.parse(values);
  const groups = getFieldGroups(kind);
  const { getLabel, getOptions } = useFieldText(kind.category);

  function buildField(name: FieldName): FieldSpec {
    const type = getControl(name);
    const field = {
      name,
      label: getLabel(name),
      hint: name === "renewalDate" ? t("form.renewalHint") : undefined,
    };
    if (type === "select") return { ...field, type, options: getOptions(name) };
    if (type === "text")
      return { ...field, type, autoCorrect: false, keyboard: name === "providerEmail" ? "email" : "text" };
    return { ...field, type };
  }

  return FIELD_GROUPS.filter(
    (group) => groups[group].length > 0 && (values.type || group === "identity"),
  ).map((group) => (
    <Section key={group} title={t(`groups.${group}`)}>
      {group === "cover" && (
        <Text variant="detail" color="muted" className="-mt-2">
          {t("form.coverHint")}
        </Text>
      )}
      {groups[group].map((name) => {
        const source = contract.sources[name];
        return (
          <Fragment key={name}>
            <Fields fields={[buildField(name)]} />
            {source && <SourceQuote source={source} onPress={() => onOpenPage(source)} />}
          </Fragment>
        );
      })}
    </Section>
  ));
}
