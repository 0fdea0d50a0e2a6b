import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  name: string;
  uri: string;
  mediaType: string;
  size?: number;
  /** The content, in a browser. */
  blob?: Blob;
}

export const DOCUMENT_TYPES = ["application/pdf", "image/jpeg", "image/png"];

/** Nothing if the user closes the picker. */
export async function pickFile(mediaTypes: string[] = DOCUMENT_TYPES): Promise<PickedFile | undefined> {
  const picked = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  if (!picked) return undefined;
  const { name, uri, size, mimeType = "application/octet-stream", file } = picked;
  return { name, uri, size, mediaType: mimeType, blob: file };
}
