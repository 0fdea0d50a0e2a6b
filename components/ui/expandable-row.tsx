import { type ComponentProps, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { Row } from "./row";
import { Tappable } from "./tappable";

interface ExpandableRowProps extends Pick<
  ComponentProps<typeof Row>,
  "title" | "detail" | "icon" | "tone" | "leading"
> {
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** A `Row` that toggles `children` under itself. */
export function ExpandableRow({
  isInitiallyExpanded = false,
  children,
  ...row
}: ExpandableRowProps): ReactNode {
  const [isExpanded, setExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <Tappable aria-expanded={isExpanded} onPress={() => setExpanded(!isExpanded)}>
        <Row {...row} trailing={<Icon name={isExpanded ? "expand-less" : "expand-more"} color="muted" />} />
      </Tappable>
      {isExpanded && children}
    </View>
  );
}
