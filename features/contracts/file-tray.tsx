import type { ReactNode } from "react";
import { Image, View } from "react-native";
import { Icon, IconButton, Tappable, Text } from "@/components/ui";
import { classes } from "@/lib/classes";
import type { PickedFile } from "@/lib/device/pick-file";
import { useText } from "./text";

/** The padding of adjacent cells makes equal gaps in both directions at any width. */
const CELL = "w-1/2 p-1.5";
const TILE = "h-[230px] items-center justify-center overflow-hidden rounded-card border";

interface FileTrayProps {
  files: PickedFile[];
  isLocked: boolean;
  onAdd: () => void;
  onRemove: (file: PickedFile) => void;
}

/** The pages that are about to be uploaded, in order. */
export function FileTray({ files, isLocked, onAdd, onRemove }: FileTrayProps): ReactNode {
  const t = useText();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {files.map((file) => (
        <View key={file.uri} className={CELL}>
          <View className={classes(TILE, "border-border bg-surface")}>
            <View className="w-full flex-1 items-center justify-center">
              {file.mediaType.startsWith("image/") ? (
                <Image
                  aria-hidden
                  source={{ uri: file.uri }}
                  resizeMethod="resize"
                  resizeMode="contain"
                  style={{ width: "100%", height: "100%" }}
                />
              ) : (
                <Icon name="picture-as-pdf" size={48} color="primary" />
              )}
            </View>
            <View className="w-full flex-row items-center border-t border-border pl-3">
              <Text variant="caption" strong numberOfLines={2} className="flex-1">
                {file.name}
              </Text>
              <IconButton
                icon="close"
                color="muted"
                label={t("add.removeFile", { name: file.name })}
                disabled={isLocked}
                onPress={() => onRemove(file)}
              />
            </View>
          </View>
        </View>
      ))}
      <View className={CELL}>
        <Tappable
          aria-label={t("add.addPage")}
          disabled={isLocked}
          onPress={onAdd}
          className={classes(TILE, "gap-2 border-dashed border-primary bg-primary-soft")}
        >
          <Icon name="add-a-photo" size={30} color="primary" />
          <Text variant="detail" strong color="primary">
            {t("add.addPage")}
          </Text>
        </Tappable>
      </View>
    </View>
  );
}
