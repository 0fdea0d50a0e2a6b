import { text, type TextField } from "@/shared/core/fields";
import { reject } from "@/shared/core/problems";

const CURRENT_PATTERN = /^(?=.*\d)(?=.*[A-Z])[A-Z\d]{5,8}$/;
const PRE_2001_PATTERN = /^[A-Z]{2,3}\d{4}$/;
const EXCLUDED_LETTERS = /[GOQW]/;

/** A Czech registration plate (Decree 343/2014), normalised to its printed form: `1AB 2345`. */
export const plateSchema: TextField = text(20).transform((input, context) => {
  const plate = input.toUpperCase().replace(/[\s-]/g, "");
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
