import { type Term, WEAK } from "./term";

export type AmountRole =
  | "premium"
  | "payment"
  | "total"
  | "discount"
  | "sum"
  | "deductible"
  | "loanAmount"
  | "contribution"
  | "employerContribution"
  | "other";

export const AMOUNT_TERMS: Term<AmountRole>[] = [
  [
    "other",
    /(celkov\w+ (splatna castka|castka,? (splatna|kterou|k zaplaceni)|naklad)|celkem (tedy )?splatite).*/,
  ],
  [
    "other",
    /(posledni|mimoradn\w+|minimalni|predcasn\w+|zaverecn\w+) (\w+ )?(splat|pojistne|vklad|prispev).*/,
  ],
  [
    "other",
    /(statni\w* prispev|danov\w+ (odpocet|ulev)|pokut|proviz|sublimit|dilci limit|priklad|zakonn\w+ (minim|limit)|minimalni limit|puvodni smlouv|dosavadni).*/,
  ],
  [
    "other",
    /poplat(ek|ku)\b.*|prijem|zustatek|(hodnota|cena) (vozidla|nemovitosti|zajezdu|zastavy|bytu|domu)|(kupni|porizovaci) cen|odkupn|pojistna hodnota/,
  ],
  [
    "other",
    /(schopnost\w* splacet|% ze? (\w+ )?limitu|zaplacene za (celou )?dobu|za (vystaveni|upominku|druhopis)).*/,
  ],
  ["employerContribution", /(?<!bez prispevku )zamestnavatel.*/],
  ["contribution", /prispev\w+|prispivat|ulozk\w+|mesicni vklad|pravideln\w+ (\w+ )?(investic|vklad)|sporit/],
  ["deductible", /(spoluucast\w*|podil na skode)( (z|u|pro|na|k) .*)?/],
  [
    "discount",
    /(?<!po |pred |bez |vcetne |se |(?:odecteni|uplatneni|zapocteni|vsech) )\b(slev[ayu]|bonus|prirazk[au])\b( (z|na|za) [^,]*)?|slev\w+ (ve vysi|o)$/,
  ],
  [
    "loanAmount",
    /(vyse|vysi|castka|objem|limit) (\w+ )?(uveru|pujcky|hypoteky)|(uver|pujck[au]|hypotek[au]|prostredky)\b((?!spla[tc]).){0,60} (ve|do) (celkove )?vys[ie]|jistin[au]|(pujcuje|pujcime|pujcena castka|(poskytnut|schvalen)\w+ (uver|castk))|uverovy (ramec|limit)/,
  ],
  [
    "sum",
    /poj(istn\w+|\.) ?cast[kc]\w+|limit\w*( pojistneho)?|(hranic\w+|vyse) (pojistneho )?plneni|vyplatime|uhradime|\baz do\b|do vyse|vyse kryti|\b(pojist(en|uj)\w*|kry[tj]\w*|sjednan[aoy]?) (na|do)( castk[uy])?$/,
  ],
  [
    "premium",
    /pojistne(ho|m)?\b(?! (plneni|cast[kc]|udalost|podmin|smlouv|nebezpec|kryti|dob|rizik|hodnot|obdobi))|za pojistne obdobi|cena (za |vaseho |celeho )?pojisteni/,
  ],
  [
    "payment",
    /splatk(a|y|u|ou|ach|ami)\b|splatek|anuit\w+|k uhrade|k zaplaceni|k platbe|\bplatba\b|(vyse|castka) (\w+ )?platby|platite?\b|\bplati$|splacet|splaci(te)?\b|\bstoji\b|hradite|vychazi na|predpis\b/,
  ],
  ["total", /celkem|soucet|po sleve|po slevach|\bcena\b|^rocne:?$/, WEAK],
  ["loanAmount", /^(\w+ )?(uver|pujcka|hypoteka):?$/, WEAK],
];

export const PREMIUM_QUALIFIERS = {
  total: /celk|soucet|uhrn|dohromady|vysledn|konecn|za smlouvu/,
  afterDiscount: /(po|vcetne|se) (\w+ ){0,2}(slev|bonus)|po uprav/,
  beforeDiscount: /(pred|bez) (\w+ ){0,2}(slev|bonus)|zakladni (rocni )?pojistne|sazebnikov|tarifni/,
  payable: /k uhrade|k zaplaceni|k platbe|platite/,
  instalment: /splat|lhutni|k uhrade|k platbe|platb/,
  perInsurancePeriod: /za (pojistne |poj\. )?obdobi/,
};

/** An adjective directly before the name of a payment, as in "mesicni splatka". */
export const PAYMENT_ADJECTIVE =
  /\w+ni(ch|ho|mi?)?\)? (anuitni\w* |bezne\w* |celkove )?(pojistne\b(?! obdobi)|splat|platb|prispev)/g;

/** An adverb directly before an amount, as in "plati se pololetne ve vysi". */
export const PAYMENT_ADVERB = /\w+ne(?=,? (a to )?(ve vysi|castkou|po|vzdy)$)/;

/** Phrases whose frequency word does not describe the amount after them. */
export const SCHEDULE_PHRASE = /pri .{0,30}(platbe|placeni)|obdobi (je|cini) \w+( rok| mesic\w*)?/g;

export const LOAN_INSTALMENT_LABEL = /splat|splac|anuit|mesicn/;
