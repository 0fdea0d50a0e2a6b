import type { ReactNode } from "react";
import { useCommonText } from "@/hooks/use-language";
import { IconButton } from "./button";
import { Icon } from "./icon";
import { Input } from "./input";

interface SearchBoxProps {
  value: string;
  onChange: (text: string) => void;
  label?: string;
  autoFocus?: boolean;
}

export function SearchBox({ value, onChange, label, autoFocus }: SearchBoxProps): ReactNode {
  const t = useCommonText();
  return (
    <Input
      role="searchbox"
      aria-label={label ?? t("search")}
      placeholder={label ?? t("search")}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      enterKeyHint="search"
      before={<Icon name="search" color="muted" />}
      after={
        value ? (
          <IconButton
            icon="close"
            color="muted"
            label={t("clear")}
            onPress={() => onChange("")}
            className="-mr-3"
          />
        ) : null
      }
    />
  );
}
