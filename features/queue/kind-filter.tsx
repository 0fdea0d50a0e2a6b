import { type ReactNode, useState } from "react";
import { Button, Chips, Option, Sheet } from "@/components/ui";
import { useText } from "./text";
import { useColumnCount } from "./use-column-count";

interface KindFilterProps {
  options: { value: string | undefined; label: string }[];
  /** Undefined selects all kinds. */
  value: string | undefined;
  onChange: (kind: string | undefined) => void;
}

function KindSelect({ options, value, onChange }: KindFilterProps): ReactNode {
  const t = useText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? t("allKinds");

  function selectKind(kind: string | undefined): void {
    onChange(kind);
    setSheetOpen(false);
  }

  return (
    <>
      <Button
        variant="soft"
        icon="filter-list"
        label={t("selectedKind", { label })}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("kind")} onClose={() => setSheetOpen(false)}>
          {options.map((option) => (
            <Option
              key={option.label}
              role="radio"
              label={option.label}
              checked={option.value === value}
              onPress={() => selectKind(option.value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

/** A wide window gets a select, because a mouse cannot scroll chips horizontally. */
export function KindFilter(props: KindFilterProps): ReactNode {
  return useColumnCount() === 1 ? <Chips {...props} /> : <KindSelect {...props} />;
}
