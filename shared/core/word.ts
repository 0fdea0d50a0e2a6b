/** A word on a document page. All lengths are fractions of the page width, on both axes. */
export interface Word {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  /** From 0 to 100. Words from a PDF text layer have 100. */
  confidence: number;
}
