import { eq } from "drizzle-orm";
import { files } from "@/drizzle/schema/core";
import type { FileContent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import type { Scope } from "./services";

/** Returns the file's id. */
export async function storeFile({ db, now }: Scope, userId: string, file: FileContent): Promise<string> {
  const [stored] = await db
    .insert(files)
    .values({ ...file, bytes: Buffer.from(file.bytes), userId, createdAt: now })
    .returning({ id: files.id });
  return found(stored).id;
}

/** The caller has checked that this reader may have the file. */
export async function loadFile({ db }: Scope, id: string): Promise<FileContent> {
  const [file] = await db
    .select({ name: files.name, mediaType: files.mediaType, bytes: files.bytes })
    .from(files)
    .where(eq(files.id, id));
  return found(file);
}
