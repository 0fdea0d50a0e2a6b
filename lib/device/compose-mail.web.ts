import type { Draft } from "./compose-mail";

/** Expo's web composer writes spaces as "+", which mail apps show as they are. */
export async function composeMail({ to, subject, body }: Draft): Promise<boolean> {
  const [recipient, title, text] = [to ?? "", subject, body.replaceAll("\n", "\r\n")].map(encodeURIComponent);
  const href = `mailto:${recipient?.replace("%40", "@")}?subject=${title}&body=${text}`;
  Object.assign(document.createElement("a"), { href }).click();
  return true;
}
