import {
  DATE_TERMS,
  type DateRole,
  DURATION_TERMS,
  NUMBER_TERMS,
  PERCENT_TERMS,
  REPLACED_SUFFIX,
} from "@/content/contracts/labels";
import type { Word } from "@/shared/core/word";
import {
  type ContractDetails,
  contractDetailsSchema,
  type FieldName,
  getFieldNames,
  PAYMENT_FREQUENCIES,
  PAYMENT_MONTHS,
} from "@/shared/contracts/details";
import type { Extraction, FieldSource } from "@/shared/contracts/field-source";
import { addMonths, type Day } from "@/shared/core/days";
import { type Amount, findLabelledAmounts, getAmountCandidates } from "./amounts";
import { analyzeLayout, type DocumentLayout } from "./blocks";
import { findCandidates, type Selection, selectValue } from "./candidates";
import { findCategory, findType } from "./classify";
import { findCovers } from "./covers";
import { getCellsAbove, getCellsToLeft } from "./layout";
import { findPremium, findSchedule } from "./premium";
import { findProvider } from "./provider";
import { findDates, findDurations, findIdentifiers, findPercentages } from "./values";

const MAX_QUOTE_LENGTH = 160;

type Selections = { [Name in FieldName]?: Selection<ContractDetails[Name]> };

function findDate(layout: DocumentLayout, role: DateRole): Selection<Day> | undefined {
  return selectValue(findCandidates(findDates(layout), DATE_TERMS, role));
}

function findContractNumber(layout: DocumentLayout): Selection<string> | undefined {
  const identifiers = findIdentifiers(layout).filter(({ suffix }) => !REPLACED_SUFFIX.test(suffix));
  return selectValue(findCandidates(identifiers, NUMBER_TERMS, "contractNumber"));
}

function findInsuranceFields(layout: DocumentLayout, amounts: Amount[]): Selections {
  const category = findCategory(layout);
  const { payment, period } = findSchedule(layout);
  const frequency = PAYMENT_FREQUENCIES.find((name) => PAYMENT_MONTHS[name] === payment?.value);
  return {
    category,
    premium: findPremium(layout, amounts, { payment, period }),
    paymentFrequency: payment && frequency && { ...payment, value: frequency },
    periodMonths: period,
    startDate: findDate(layout, "start"),
    endDate: findDate(layout, "end"),
    renewalDate: findDate(layout, "renewal"),
    ...(category && findCovers(layout, amounts, category.value)),
  };
}

function findLoanFields(layout: DocumentLayout, amounts: Amount[]): Selections {
  const startDate = findDate(layout, "signed") ?? findDate(layout, "start");
  const fixation = selectValue(findCandidates(findDurations(layout), DURATION_TERMS, "fixation"));
  // A fixation may run from the drawdown instead of the signing, so a calculated end is always marked.
  const calculatedEnd = startDate &&
    fixation && { ...fixation, value: addMonths(startDate.value, fixation.value), isUncertain: true };
  return {
    startDate,
    loanAmount: selectValue(getAmountCandidates(amounts, "loanAmount", 3000, Infinity)),
    interestRate: selectValue(findCandidates(findPercentages(layout), PERCENT_TERMS, "interestRate")),
    instalment: selectValue(getAmountCandidates(amounts, "payment", 400, 500_000)),
    fixationEnd: findDate(layout, "fixationEnd") ?? calculatedEnd,
  };
}

function findSavingsFields(layout: DocumentLayout, amounts: Amount[]): Selections {
  const monthlyAmounts = amounts.filter(({ periodMonths = 1 }) => periodMonths === 1);
  const signedDate = findDate(layout, "signed");
  return {
    startDate: findDate(layout, "start") ?? (signedDate && { ...signedDate, isUncertain: true }),
    contribution: selectValue(getAmountCandidates(monthlyAmounts, "contribution", 100, 200_000)),
    employerContribution: selectValue(getAmountCandidates(monthlyAmounts, "employerContribution", 0, 50_000)),
  };
}

const FIELD_FINDERS = {
  insurance: findInsuranceFields,
  mortgage: findLoanFields,
  loan: findLoanFields,
  pension: findSavingsFields,
  investment: findSavingsFields,
  other: findSavingsFields,
};

function toSource({ token, isUncertain }: Selection<unknown>): FieldSource {
  const { cell, prefix, rowLabels } = token;
  const words = token.words.filter((word) => cell.words.includes(word));
  const left = Math.min(...words.map((word) => word.left));
  const hasInlineLabel = /[a-z]{4}/.test(prefix) || !/\d/.test(cell.text);
  const labelCells =
    rowLabels.length > 0 ? getCellsToLeft(cell).filter(({ key }) => /^[a-z]/.test(key)) : getCellsAbove(cell);
  const quote = hasInlineLabel ? cell.text : `${labelCells[0]?.text ?? ""} ${cell.text}`;
  return {
    page: cell.pageNumber,
    quote: [...quote.trim()].slice(-MAX_QUOTE_LENGTH).join(""),
    box: {
      left,
      top: cell.baseline - cell.fontSize,
      width: Math.max(...words.map(({ right }) => right)) - left,
      height: 1.3 * cell.fontSize,
    },
    isUncertain,
  };
}

/** Reads the fields of a contract from the positioned words of its pages. A field without evidence is omitted. */
export function extractFields(pages: Word[][]): Extraction {
  const layout = analyzeLayout(pages);
  const type = findType(layout);
  const selections: Selections = {
    type,
    provider: findProvider(layout, type?.value),
    contractNumber: findContractNumber(layout),
    ...(type && FIELD_FINDERS[type.value](layout, findLabelledAmounts(layout))),
  };

  const extraction: Extraction = { details: {}, sources: {} };
  for (const name of getFieldNames({
    type: type?.value ?? "other",
    category: selections.category?.value ?? null,
  })) {
    const selection = selections[name];
    // A value that the client could not enter in the form, such as an amount out of range, is a misreading.
    if (!selection || !contractDetailsSchema.shape[name].safeParse(selection.value).success) continue;
    Object.assign(extraction.details, { [name]: selection.value });
    extraction.sources[name] = toSource(selection);
  }
  return extraction;
}

/** How many of provider, number, start and main amount were found. */
export function countKeyFields({ details }: Extraction): number {
  const mainAmount = details.premium ?? details.loanAmount ?? details.contribution;
  return [details.provider, details.contractNumber, details.startDate, mainAmount].filter(Boolean).length;
}
