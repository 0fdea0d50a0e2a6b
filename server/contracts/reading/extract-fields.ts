import {
  type AmountRole,
  DATE_TERMS,
  type DateRole,
  DURATION_TERMS,
  LOAN_INSTALMENT_LABEL,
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
import type { Token } from "./tokens";
import { findDates, findDurations, findIdentifiers, findPercentages } from "./values";

const MAX_QUOTE_LENGTH = 160;
const MAX_QUOTED_CELLS = 3;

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

/** The end may close a range such as "1. 7. 2024 - 30. 6. 2029", whose label stands before the first date. */
function findFixationEnd(layout: DocumentLayout): Selection<Day> | undefined {
  const rangeEnds = findDates(layout)
    .filter(({ prefix }) => /(^-|\bdo)$/.test(prefix))
    .map((token) => ({ ...token, prefix: `${token.leftLabel || token.columnLabel} ${token.sentence} do` }));
  return findDate(layout, "fixationEnd") ?? selectValue(findCandidates(rangeEnds, DATE_TERMS, "fixationEnd"));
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
    instalment: selectValue(
      getAmountCandidates(
        amounts.filter(({ label }) => LOAN_INSTALMENT_LABEL.test(label)),
        "payment",
        400,
        500_000,
      ),
    ),
    fixationEnd: findFixationEnd(layout) ?? calculatedEnd,
  };
}

function findSavingsFields(layout: DocumentLayout, amounts: Amount[]): Selections {
  const monthlyAmounts = amounts.filter(({ periodMonths = 1 }) => periodMonths === 1);
  const findMonthlyAmount = (role: AmountRole): Selection<number> | undefined =>
    selectValue(getAmountCandidates(monthlyAmounts, role, 100, 200_000));
  const signedDate = findDate(layout, "signed");
  return {
    startDate: findDate(layout, "start") ?? (signedDate && { ...signedDate, isUncertain: true }),
    contribution: findMonthlyAmount("contribution") ?? findMonthlyAmount("payment"),
    employerContribution: findMonthlyAmount("employerContribution"),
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

/** The cell of `token`, preceded by its row or column label unless the cell holds its own. */
function getQuote({ cell, prefix, leftLabel, rowLabels }: Token<unknown>): string {
  const isNumeric = /\d/.test(cell.text);
  if (/[a-z]{4}/.test(prefix) || (!isNumeric && !leftLabel)) return cell.text;
  const labelCells =
    rowLabels.length > 0
      ? getCellsToLeft(cell).slice(0, MAX_QUOTED_CELLS).reverse()
      : getCellsAbove(cell).slice(0, 1);
  return [...labelCells, cell].map(({ text }) => text).join(" ");
}

function toSource({ token, isUncertain }: Selection<unknown>): FieldSource {
  const { cell } = token;
  const words = token.words.filter((word) => cell.words.includes(word));
  const left = Math.min(...words.map((word) => word.left));
  return {
    page: cell.pageNumber,
    quote: [...getQuote(token)].slice(-MAX_QUOTE_LENGTH).join(""),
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
