/** Most browsers cannot decode HEIC, so the file is sent as it is and the server's refusal names the format. */
export async function convertHeicToJpeg(): Promise<string | undefined> {
  return undefined;
}
