import { composeAsync, isAvailableAsync } from "expo-mail-composer";

export interface Draft {
  to?: string | null;
  subject: string;
  body: string;
}

/** Opens a filled-in e-mail. False when the device has no mail app, so the screen can offer the text to copy. */
export async function composeMail({ to, subject, body }: Draft): Promise<boolean> {
  if (!(await isAvailableAsync())) return false;
  // Android always claims to have one, and fails only here.
  return composeAsync({ recipients: to ? [to] : [], subject, body }).then(
    () => true,
    () => false,
  );
}
