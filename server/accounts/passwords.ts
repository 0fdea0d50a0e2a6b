import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import type { Limit } from "@/server/core/rate-limit";
import { fold } from "@/shared/core/language";
import { brokenRule } from "@/shared/core/refusal";

export const PASSWORD_FAILURES: Limit = { name: "password-failures", attempts: 10, minutes: 15 };

const COMMON = new Set(dictionary["passwords-common"].filter((password) => password.length >= 10));
// The list is English and leaves out what is merely repeated or counted.
const PREDICTABLE =
  /^(.{1,4})\1+.{0,3}$|^((moje|tajne)?heslo|password|opora|qwert[yz](uiop)?){0,2}(0?1(2(3(4(5(6(7(8(90?)?)?)?)?)?)?)?)?)?!?$/;

/** Hashes with argon2id, or rejects a common password on `fieldName`. NFKC unifies composed accents. */
export function hashNewPassword(password: string, fieldName = "password"): Promise<string> {
  const plain = fold(password);
  if (!COMMON.has(plain) && !PREDICTABLE.test(plain)) return hash(password.normalize("NFKC"));
  const wording = {
    cs: "Toto heslo je příliš běžné. Zkuste třeba několik nesouvisejících slov.",
    en: "This password is too common. Try a few unrelated words.",
  };
  throw brokenRule("common_password", wording, fieldName);
}

export async function passwordMatches(stored: string | null | undefined, password: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize("NFKC"));
  // As slow as a real check, so that timing does not tell who has an account.
  await hash(password);
  return false;
}
