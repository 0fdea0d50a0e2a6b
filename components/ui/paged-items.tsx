import { type ReactNode, useState } from "react";
import { useCommonText } from "@/hooks/use-language";
import { Button } from "./button";

const PAGE_SIZE = 15;

interface PagedItemsProps<Item> {
  items: Item[];
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders a loaded list one page at a time. */
export function PagedItems<Item>({ items, children }: PagedItemsProps<Item>): ReactNode {
  const common = useCommonText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {children(items.slice(0, visibleCount))}
      {visibleCount < items.length && (
        <Button
          variant="plain"
          label={common("showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
