/** Each matches a sentence up to a value that is not an agreed figure. */
export const GENERAL_CLAUSES = [
  // Conditions and examples.
  /\w-li\b|\b(pokud|jestlize|kdyby|kdyz|by|napriklad|napr\.|v pripade,? (ze|kdy)) /,
  // Rights and prohibitions.
  /\b((ne)?lze|muzete|muzeme|muze|mohou|je opravnena?|nesmi|hrozi|nepresahne|zakon stanovi)\b/,
  // Exceptional cases.
  /(pri|v pripade) (poruseni|nedodrzeni|prodleni|nezaplaceni)|zachranovac|(dodatecna|zvysena) spoluucast|\b(mladsi|starsi)\w* \d+ let|po (skonceni|uplynuti) /,
  // Offers, and contracts with other companies.
  /\b(nabizi|doporuc)|\bu (spolecnosti|jine\w*) /,
  // Thresholds.
  /(\bnez|\bnad|prevys\w+|presah\w+|alespon|(nejvyse|maximalne|\baz) o)( castk[au])?$/,
];

/** The rest of a paragraph after these words is an example. */
export const EXAMPLE_INTRODUCTION = /\bpriklad|modelov|ilustra|predstavte si|pro srovnani/;

/** Precedes either bound of a range of amounts or rates. */
export const RANGE_START = /\bod( [\d ,]+(kc |% )?do)?$/;

/** Extends a statement to the whole contract, whichever cover its paragraph was about. */
export const WHOLE_CONTRACT = /\b(kazd\w+|vsech\w*|ostatni\w*|obe|zakladni|vase)\b/;

/** The headers of the two columns in which an amendment or anniversary letter compares figures. */
export const PREVIOUS_VALUE_HEADER = /^(dosavadni|puvodni|puvodne|stavajici|pred zmenou)\b/;
export const NEW_VALUE_HEADER = /^(nov[aye]|po zmene)\b(?! cena)/;

export const UNCHECKED_BOX = /^(☐|□|\[ ?\])/;
export const CHECKED_BOX = /☒|☑|■|✓|✔|\[x\]/;

/** The titles of documents that are bundled with a contract but describe the product in general. */
export const ANNEX_TITLE =
  /^(((vseobecne|zvlastni|doplnkove|produktove) )+(pojistne |obchodni |uverove )?podminky|pojistne podminky (pro|k)\b|informacni dokument o|predsmluvni informace|sazebnik|ocenovaci tabulk)/;
export const CONTRACT_TITLE =
  /^((navrh|nabidka|cislo) )?(pojistn[ae] |uverova )?smlouv[ay]\b|^(pojistka|dodatek)\b/;
