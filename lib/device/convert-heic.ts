import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Returns the URI of a JPEG copy of the image at `uri`. */
export async function convertHeicToJpeg(uri: string): Promise<string | undefined> {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
