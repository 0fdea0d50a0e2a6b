import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";

export interface FieldProps {
  /** The value's path in the form, such as "holder.phone". */
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  if (!error) return null;
  return (
    <View role="alert" className="flex-row items-start gap-1.5">
      <Icon name="error-outline" size={19} color="error" />
      <Text variant="detail" color="error" className="flex-1">
        {error}
      </Text>
    </View>
  );
}

/** A label above a control, and its error and hint under it. */
export function FieldFrame({
  label,
  hint,
  optional,
  error,
  children,
}: Omit<FieldProps, "name"> & { error?: string; children: ReactNode }): ReactNode {
  const t = useCommonText();
  return (
    <View className="gap-1.5">
      <Text variant="detail" strong>
        {optional ? t("form.optional", { label }) : label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint ? (
        <Text color="muted" className="text-[13px] leading-[18px]">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
