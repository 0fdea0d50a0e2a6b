import * as z from "zod";
import { email } from "@/shared/core/contact-fields";
import { day, optional } from "@/shared/core/fields";
import { says } from "@/shared/core/problems";
import { brokenRule, conflict, Refusal } from "@/shared/core/refusal";
import { fullName, userSchema } from "./user";

export type CodePurpose = "signIn" | "newPassword" | "confirmEmail" | "reauthenticate";

export const newPassword = z.string().min(10).max(128);

export const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .refine(
    (digits) => /^\d{6}$/.test(digits),
    says({ cs: "Kód má šest číslic.", en: "The code has six digits." }),
  );

export const signUpSchema = z.object({ fullName, email, password: newPassword });
export const loginSchema = z.object({ email, password: z.string().min(1).max(128) });
export const codeRequestSchema = z.object({
  email,
  purpose: z.enum(["signIn", "newPassword"]).default("signIn"),
});
export const codeSignInSchema = z.object({ email, code, birthDate: optional(day) });
export const passwordResetSchema = codeSignInSchema.extend({ password: newPassword });

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export function wrongLogin(): Refusal {
  const wording = { cs: "E-mail nebo heslo nesouhlasí.", en: "The e-mail or password is wrong." };
  return new Refusal(401, "wrong_login", wording, { password: wording });
}

export function createWrongPasswordError(): Refusal {
  return brokenRule("wrong_password", { cs: "Heslo nesouhlasí.", en: "The password is wrong." }, "password");
}

export function wrongCode(): Refusal {
  return brokenRule(
    "wrong_code",
    { cs: "Kód nesouhlasí nebo už neplatí.", en: "The code is wrong or has expired." },
    "code",
  );
}

export function emailTaken(): Refusal {
  const wording = {
    cs: "Účet s tímto e-mailem už existuje.",
    en: "An account with this e-mail already exists.",
  };
  return conflict("email_taken", wording, "email");
}
