import { type ReactNode, useState } from "react";
import { Image, ScrollView, View } from "react-native";
import { IconButton, NotLoaded, Sheet, Text } from "@/components/ui";
import { useWidth } from "@/hooks/use-width";
import type { Contract } from "@/shared/contracts";
import type { FieldSource } from "@/shared/contracts/field-source";
import { palettes } from "@/theme.config";
import { formatQuote } from "./format-quote";
import { usePageImage } from "./queries";
import { useText } from "./text";

const ZOOM_FACTOR = 2.2;
const A4_ASPECT_RATIO = 210 / 297;
const HIGHLIGHT_PADDING = 3;

export type PageLocation = Pick<FieldSource, "page"> & Partial<FieldSource>;

function Highlight({ box, pageWidth }: { box: FieldSource["box"]; pageWidth: number }): ReactNode {
  return (
    <View
      className="absolute rounded border-2 bg-warning/20"
      style={{
        // The page is white in both themes.
        borderColor: palettes.light.warning,
        left: box.left * pageWidth - HIGHLIGHT_PADDING,
        top: box.top * pageWidth - HIGHLIGHT_PADDING,
        width: box.width * pageWidth + 2 * HIGHLIGHT_PADDING,
        height: box.height * pageWidth + 2 * HIGHLIGHT_PADDING,
      }}
    />
  );
}

/** Opens at `location` and highlights its box. */
export function PageViewer({
  contract,
  location,
}: {
  contract: Contract;
  location: PageLocation;
}): ReactNode {
  const t = useText();
  const [page, setPage] = useState(location.page);
  const [isZoomed, setZoomed] = useState(false);
  const [frameWidth, onLayout] = useWidth();
  const query = usePageImage(contract, page, "preview");
  const { pageCount } = contract;
  const width = frameWidth * (isZoomed ? ZOOM_FACTOR : 1);

  return (
    <View className="overflow-hidden rounded-card border border-border bg-surface">
      <View className="flex-row items-center border-b border-border pl-4 pr-1" onLayout={onLayout}>
        <Text variant="detail" strong className="flex-1">
          {t("pages.position", { page, pageCount })}
        </Text>
        <IconButton
          icon={isZoomed ? "zoom-out" : "zoom-in"}
          label={t(isZoomed ? "pages.zoomOut" : "pages.zoomIn")}
          onPress={() => setZoomed(!isZoomed)}
        />
        <IconButton
          icon="chevron-left"
          label={t("pages.previous")}
          disabled={page <= 1}
          onPress={() => setPage(page - 1)}
        />
        <IconButton
          icon="chevron-right"
          label={t("pages.next")}
          disabled={page >= pageCount}
          onPress={() => setPage(page + 1)}
        />
      </View>
      {location.quote && page === location.page ? (
        <Text variant="detail" className="bg-warning-soft px-4 py-2.5">
          {t("pages.quote", { quote: formatQuote(location.quote) })}
        </Text>
      ) : null}
      {query.data ? (
        <ScrollView horizontal tabIndex={0}>
          <Image
            accessible
            aria-label={t("pages.page", { page })}
            source={{ uri: query.data.dataUri }}
            style={{ width, height: width / query.data.aspectRatio }}
          />
          {location.box && page === location.page && <Highlight box={location.box} pageWidth={width} />}
        </ScrollView>
      ) : (
        <View className="bg-background p-4" style={{ minHeight: frameWidth / A4_ASPECT_RATIO }}>
          <NotLoaded query={query} />
        </View>
      )}
    </View>
  );
}

/** Returns the function that opens a page in a sheet, and that sheet for the caller to render. */
export function usePageSheet(
  contract: Contract,
): [openPage: (location: PageLocation) => void, sheet: ReactNode] {
  const t = useText();
  const [location, setLocation] = useState<PageLocation>();
  const sheet = location && (
    <Sheet title={contract.provider ?? t("contract")} onClose={() => setLocation(undefined)}>
      <PageViewer contract={contract} location={location} />
    </Sheet>
  );
  return [setLocation, sheet];
}
