import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { keepWithSession } from "@/lib/session";
import type { FileContent } from "@/shared/core/endpoint";

function sharedFolder(): Directory {
  return new Directory(Paths.cache, "shared");
}

keepWithSession({ forget: () => sharedFolder().exists && sharedFolder().delete() });

/** A file that is deleted at sign-out. It need not exist yet. */
export function getSharedFile(name: string): File {
  return new File(sharedFolder(), name.replace(/[/\\:*?"<>|#%[\]]/g, "-"));
}

/** Hands a file to the system's sheet, which can show, save or send it. */
export async function shareFile({ name, mediaType, bytes }: FileContent): Promise<void> {
  const file = getSharedFile(name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType });
}
