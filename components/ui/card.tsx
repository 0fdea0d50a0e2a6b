import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { Tappable } from "./tappable";

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  className?: string;
}

export function Card({ children, onPress, className }: CardProps): ReactNode {
  const look = classes("gap-3 rounded-card border border-border bg-surface p-4", className);
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Tappable onPress={onPress} className={look}>
      {children}
    </Tappable>
  );
}

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={classes("h-px bg-border", className)} />;
}

/** A card of rows with lines between them. */
export function ListCard({ children, className }: Omit<CardProps, "onPress">): ReactNode {
  return (
    <Card className={classes("gap-0 py-1", className)}>
      {Children.toArray(children).map((row, place) => (
        <Fragment key={isValidElement(row) ? row.key : place}>
          {place > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
