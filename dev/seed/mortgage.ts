import { submitApplication } from "@/dev/mortgage/applications";
import { addDays, addMonths, addYears } from "@/shared/core/days";
import { mortgageEndpoints } from "@/shared/mortgage";
import type { SeedStep } from "./context";

const EXISTING_LOAN_DAYS_AGO = 200;

export const mortgageSeedSteps: SeedStep[] = [
  {
    daysAgo: EXISTING_LOAN_DAYS_AGO,
    run({ stack, tereza }) {
      // The fixation ends five months after the seed's last day, so its prompt is already in the inbox.
      const fixationEnd = addMonths(addDays(stack.clock.today(), EXISTING_LOAN_DAYS_AGO), 5);
      const fixationStart = addYears(fixationEnd, -3);
      return tereza.call(mortgageEndpoints.createExisting, {
        body: {
          provider: "Opuka Spořitelna",
          amount: 2_490_000,
          ratePct: 5.69,
          termYears: 23,
          fixationStart,
          fixationEnd,
          propertyValue: 6_000_000,
          energyClass: "C",
          loanAmount: 2_650_000,
          signedOn: fixationStart,
        },
      });
    },
  },
  {
    daysAgo: 3,
    run: ({ stack, lucie }) =>
      submitApplication(
        lucie,
        {
          amount: 3_520_000,
          propertyValue: 4_000_000,
          termYears: 30,
          energyClass: "B",
          purchaseDate: addMonths(stack.clock.today(), 3),
        },
        "Rezervace bytu platí ještě šest týdnů. Volejte prosím odpoledne.",
      ),
  },
];
