import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList, Image } from "react-native";
import { Icon, Section, Tappable, Text, TextButton } from "@/components/ui";
import { useOnline } from "@/hooks/use-connection";
import type { Contract } from "@/shared/contracts";
import { RemovableFiles } from "./original-files";
import type { PageLocation } from "./page-viewer";
import { usePageImage } from "./queries";
import { useText } from "./text";

const THUMBNAIL_SIZE = { width: 96, height: 128 };

function Thumbnail({
  contract,
  page,
  onPress,
}: {
  contract: Contract;
  page: number;
  onPress: () => void;
}): ReactNode {
  const label = useText()("pages.page", { page });
  const { data } = usePageImage(contract, page, "thumbnail");
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className="min-h-[158px] w-[98px] items-center justify-center overflow-hidden rounded-control border border-border bg-surface"
    >
      {data ? (
        <Image aria-hidden source={{ uri: data.dataUri }} style={THUMBNAIL_SIZE} />
      ) : (
        <Icon name="description" size={32} color="muted" />
      )}
      <Text variant="caption" color="muted" className="py-1.5">
        {label}
      </Text>
    </Tappable>
  );
}

export function Documents({
  contract,
  onOpenPage,
}: {
  contract: Contract;
  onOpenPage: (location: PageLocation) => void;
}): ReactNode {
  const t = useText();
  const { id, pageCount } = contract;
  const addButton = (
    <TextButton
      label={t("add.addPage")}
      disabled={!useOnline()}
      onPress={() => router.push(`/contracts/add?contractId=${id}`)}
    />
  );
  return (
    <Section title={t("detail.pages")} aside={addButton}>
      {pageCount > 0 && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          initialNumToRender={4}
          windowSize={3}
          contentContainerStyle={{ gap: 10 }}
          data={Array.from({ length: pageCount }, (_, index) => index + 1)}
          keyExtractor={String}
          renderItem={({ item: page }) => (
            <Thumbnail contract={contract} page={page} onPress={() => onOpenPage({ page })} />
          )}
        />
      )}
      <RemovableFiles contract={contract} />
    </Section>
  );
}
