import type { ReactNode } from "react";
import { View } from "react-native";
import { Fact, Icon, ListCard, Tappable } from "@/components/ui";
import type { Contract } from "@/shared/contracts";
import { getFieldNames } from "@/shared/contracts/details";
import type { PageLocation } from "./page-viewer";
import { useText } from "./text";
import { useFieldText } from "./use-field-text";

/** The known fields. Pressing one that the reader found opens its source. */
export function FieldList({
  contract,
  onOpenPage,
}: {
  contract: Contract;
  onOpenPage?: (location: PageLocation) => void;
}): ReactNode {
  const t = useText();
  const { getLabel, formatValue } = useFieldText(contract.category);
  const rows = getFieldNames(contract).flatMap((name) => {
    const value = name === "renewalDate" ? contract.renewalDate : contract.fields[name];
    // The title of the screen already gives the type and the category.
    if (!value || name === "type" || name === "category") return [];
    const source = contract.sources[name];
    const label = source?.isUncertain ? `${getLabel(name)} · ${t("detail.uncertain")}` : getLabel(name);
    const fact = (
      <Fact
        label={label}
        value={formatValue(name, value)}
        color={source?.isUncertain ? "warning" : undefined}
      />
    );
    if (!source || !onOpenPage)
      return (
        <View key={name} className={onOpenPage && contract.pageCount > 0 ? "pr-[26px]" : undefined}>
          {fact}
        </View>
      );
    return (
      <Tappable key={name} onPress={() => onOpenPage(source)} className="flex-row items-center gap-2">
        <View className="flex-1">{fact}</View>
        <Icon
          name={source.isUncertain ? "warning-amber" : "find-in-page"}
          size={18}
          color={source.isUncertain ? "warning" : "muted"}
        />
      </Tappable>
    );
  });
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}
