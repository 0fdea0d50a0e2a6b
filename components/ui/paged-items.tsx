import { type ReactNode, useState } from "react";
import { useCommonText } from "@/hooks/use-language";
import { useProgressiveItems } from "@/hooks/use-progressive-items";
import { Button } from "./button";

const PAGE_SIZE = 15;
const FIRST_FRAME_ITEM_COUNT = 4;

interface PagedItemsProps<Item> {
  items: Item[];
  children: (visibleItems: Item[]) => ReactNode;
}

/** Renders a loaded list one page at a time. */
export function PagedItems<Item>({ items, children }: PagedItemsProps<Item>): ReactNode {
  const common = useCommonText();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleItems = useProgressiveItems(items.slice(0, visibleCount), FIRST_FRAME_ITEM_COUNT);
  return (
    <>
      {children(visibleItems)}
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
