import { type ContractDetails, EMPTY_DETAILS, type FieldName, getFieldNames } from "./details";
import type { Extraction, FieldSources } from "./field-source";

export interface FieldState {
  details: ContractDetails;
  sources: FieldSources;
  /** Fields that a person entered, confirmed or cleared. The reader never changes them. */
  lockedFields: FieldName[];
}

export const EMPTY_FIELD_STATE: FieldState = { details: EMPTY_DETAILS, sources: {}, lockedFields: [] };

function pickFields<Values extends Partial<Record<FieldName, unknown>>>(
  values: Values,
  names: FieldName[],
): Partial<Values> {
  return Object.fromEntries(
    names.filter((name) => name in values).map((name) => [name, values[name]]),
  ) as Partial<Values>;
}

/** Clears the fields that the contract's type and category do not have. */
function normalizeDetails(details: ContractDetails): ContractDetails {
  return { ...EMPTY_DETAILS, ...pickFields(details, getFieldNames(details)) };
}

/** Stores a person's `input`. An unchanged field keeps its source and is no longer uncertain. */
export function applyCorrections(state: FieldState, input: ContractDetails): FieldState {
  const details = normalizeDetails(input);
  const lockedFields = new Set(state.lockedFields);
  const sources: FieldSources = {};
  for (const name of getFieldNames(details)) {
    const isChanged = details[name] !== state.details[name];
    const source = state.sources[name];
    if (isChanged || details[name] !== EMPTY_DETAILS[name]) lockedFields.add(name);
    if (source && !isChanged) sources[name] = { ...source, isUncertain: false };
  }
  return { details, sources, lockedFields: [...lockedFields] };
}

/** Takes the reader's `extraction` for every field that is not locked. */
export function mergeExtraction(
  { details, sources, lockedFields }: FieldState,
  extraction: Extraction,
): FieldState {
  const merged = normalizeDetails({
    ...EMPTY_DETAILS,
    ...extraction.details,
    ...pickFields(details, lockedFields),
  });
  const unlockedFields = getFieldNames(merged).filter((name) => !lockedFields.includes(name));
  return {
    details: merged,
    sources: { ...pickFields(extraction.sources, unlockedFields), ...pickFields(sources, lockedFields) },
    lockedFields,
  };
}
