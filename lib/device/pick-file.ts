import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { convertHeicToJpeg } from "./convert-heic";

export interface PickedFile {
  name: string;
  uri: string;
  mediaType: string;
  size?: number;
  /** The content, in a browser. */
  blob?: Blob;
}

const HEIC_TYPES = ["image/heic", "image/heif"];
const DOCUMENT_TYPES = ["application/pdf", "image/jpeg", "image/png", ...HEIC_TYPES];

async function toPickedFile({
  name,
  uri,
  size,
  mimeType = "application/octet-stream",
  file,
}: DocumentPickerAsset): Promise<PickedFile> {
  const jpegUri = HEIC_TYPES.includes(mimeType) && (await convertHeicToJpeg(uri));
  if (jpegUri) return { name: name.replace(/(\.hei[cf])?$/i, ".jpg"), uri: jpegUri, mediaType: "image/jpeg" };
  return { name, uri, size, mediaType: mimeType, blob: file };
}

/** Returns nothing if the user closes the picker. */
export async function pickFile(mediaTypes: string[] = DOCUMENT_TYPES): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  return asset && toPickedFile(asset);
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, base64: false, multiple: true });
  const files: PickedFile[] = [];
  // One at a time, because converting a photo holds all of its pixels in memory.
  for (const asset of assets ?? []) files.push(await toPickedFile(asset));
  return files;
}
