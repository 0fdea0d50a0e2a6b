import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import type { PickedFile } from "./pick-file";

export async function requestCameraAccess(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Returns nothing if the user closes the camera. `name` has no extension. */
export async function takePhoto(name: string): Promise<PickedFile | undefined> {
  const photo = (await launchCameraAsync({ quality: 0.8 })).assets?.[0];
  if (!photo) return undefined;
  const { uri, fileSize, mimeType = "image/jpeg", file } = photo;
  return {
    name: `${name}.${mimeType.replace("image/", "")}`,
    uri,
    size: fileSize,
    mediaType: mimeType,
    blob: file,
  };
}
