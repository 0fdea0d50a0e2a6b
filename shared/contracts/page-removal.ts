import { type FieldState, mergeExtraction } from "./corrections";

/** The number of `page` once `removedPages` are deleted, or null if it is one of them. */
export function renumberPage(page: number, removedPages: number[]): number | null {
  if (removedPages.includes(page)) return null;
  return page - removedPages.filter((removedPage) => removedPage < page).length;
}

/** Keeps only the locked fields, with renumbered sources. The reader fills the others from the remaining pages. */
export function removePagesFromFields(state: FieldState, removedPages: number[]): FieldState {
  const lockedState = mergeExtraction(state, { details: {}, sources: {} });
  const sources = Object.entries(lockedState.sources).flatMap(([name, source]) => {
    const page = renumberPage(source.page, removedPages);
    return page === null ? [] : [[name, { ...source, page }] as const];
  });
  return { ...lockedState, sources: Object.fromEntries(sources) };
}
