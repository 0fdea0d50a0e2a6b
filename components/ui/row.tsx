import type { ReactNode } from "react";
import { View } from "react-native";
import { useCopy } from "@/hooks/use-copy";
import { useCommonText } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { IconButton } from "./button";
import { Icon, type IconName, IconTile } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";
import type { TextColor, Tone } from "./tones";

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** A figure at the end. */
  value?: string;
  trailing?: ReactNode;
  /** Stands under the detail. */
  children?: ReactNode;
  onPress?: () => void;
}

/** One line of a `ListCard`. With `onPress` it gets a chevron. */
export function Row({
  title,
  detail,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  onPress,
}: RowProps): ReactNode {
  const look = "min-h-[52px] flex-row items-center gap-3 py-3";
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text strong className="text-[15px] leading-[21px]">
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text strong tabular className="text-[15px] leading-[21px]">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View className={look}>{content}</View>;
  return (
    <Tappable onPress={onPress} className={look}>
      {content}
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
}

interface FactProps {
  label: string;
  value: string;
  color?: TextColor;
  /** The line that the others add up to. */
  total?: boolean;
  /** Adds a button that copies this text. */
  copies?: string;
}

/** A label and its value, as one line of a `ListCard`. */
export function Fact({ label, value, color, total, copies }: FactProps): ReactNode {
  const t = useCommonText();
  const copy = useCopy();
  return (
    <View className="min-h-11 flex-row items-center gap-3 py-2.5">
      {/* A value to copy, such as an account number, moves under its label instead of breaking. */}
      <View className={classes("flex-1 flex-row items-center gap-x-3", Boolean(copies) && "flex-wrap")}>
        <Text
          variant="detail"
          color={total ? "foreground" : "muted"}
          strong={total}
          className={copies ? "grow" : "min-w-[30%] flex-1"}
        >
          {label}
        </Text>
        <Text
          variant={total ? "body" : "detail"}
          strong
          color={color}
          className={copies ? "shrink" : "max-w-[64%] shrink text-right"}
        >
          {value}
        </Text>
      </View>
      {copies ? (
        <IconButton
          icon="content-copy"
          color="primary"
          label={t("copy", { label })}
          onPress={() => copy(copies)}
          className="-m-2.5"
        />
      ) : null}
    </View>
  );
}
