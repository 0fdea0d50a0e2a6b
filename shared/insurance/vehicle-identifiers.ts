import { text, type TextField } from "@/shared/core/fields";
import { reject, says } from "@/shared/core/problems";

const CURRENT_PATTERN = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{5,8}$/;
const PRE_2001_PATTERN = /^[A-Z]{2,3}\d{4}$/;
const EXCLUDED_LETTERS = /[GOQW]/;

function normalizeIdentifier(input: string): string {
  return input.toUpperCase().replace(/[\s-]/g, "");
}

/** A Czech registration plate (Decree 343/2014), normalised to its printed form: `1AB 2345`. */
export const plateSchema: TextField = text(20).transform((input, context) => {
  const plate = normalizeIdentifier(input);
  if (!CURRENT_PATTERN.test(plate)) {
    return reject(context, {
      cs: "Zadejte SPZ, například 1AB 2345.",
      en: "Enter a plate, such as 1AB 2345.",
    });
  }
  if (EXCLUDED_LETTERS.test(plate) && !PRE_2001_PATTERN.test(plate)) {
    return reject(context, {
      cs: "Písmena G, O, Q a W se na značkách nepoužívají. Nemá tam být nula?",
      en: "Czech plates have no G, O, Q or W. Should it be a zero?",
    });
  }
  return `${plate.slice(0, 3)} ${plate.slice(3)}`;
});

/** ISO 3779: 17 characters, without I, O or Q. */
export const vinSchema: TextField = text(30)
  .transform(normalizeIdentifier)
  .refine(
    (vin) => /^[A-HJ-NPR-Z\d]{17}$/.test(vin),
    says({
      cs: "VIN má 17 znaků a neobsahuje písmena I, O ani Q.",
      en: "A VIN has 17 characters and no letter I, O or Q.",
    }),
  );
