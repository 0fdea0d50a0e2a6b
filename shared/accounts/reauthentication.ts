import * as z from "zod";
import { optional } from "@/shared/core/fields";
import { across } from "@/shared/core/problems";
import { code } from "./credentials";

export interface Reauthentication {
  password: string | null;
  code: string | null;
}

/** The body of a sensitive request: `password` or `code`. Add other fields with `safeExtend`. */
export const reauthenticationSchema = z
  .object({ password: optional(z.string().max(128)), code: optional(code) })
  // The form renders only one of the two fields, so each gets its own error.
  .check(
    across<Reauthentication>(
      ["password", "code"],
      (body) => !body.password && !body.code && { cs: "Zadejte své heslo.", en: "Enter your password." },
    ),
    across<Reauthentication>(
      ["code"],
      (body) =>
        !body.password &&
        !body.code && { cs: "Zadejte kód z e-mailu.", en: "Enter the code from the e-mail." },
    ),
  );
