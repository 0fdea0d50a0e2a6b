import { STRONG, type Term, WEAK } from "./term";

export const NUMBER_TERMS: Term<"contractNumber" | "other">[] = [
  [
    "other",
    /(nahra[zd]|\brus[ie]|zrus|puvodni|predchoz|dosavadni|\bstar[ea]\b|ramcov|skupinov|vinkul|zastavni|souvisejici|spolupracuj).*/,
  ],
  ["other", /(zprostredkov|makler|ziskatel|poradce|spoluprac|zastoupeni)\w*( smlouv\w+)?( c\.| cislo)?:?$/],
  ["other", /(zakon|vyhlas[kc]|narizeni|smernic|podmink)\w* (\(\w+\) )?(c\.|cislo)$/],
  [
    "contractNumber",
    /(cislo|cislem|\bc\.) ?(navrhu ?\/? ?|nabidky |vasi |nove )?(pojistne |poj\. ?|uverove |penzijni )?(smlouvy|pojistky)( o [a-z ]+| dps| ?[(/][a-z /]+\)?| je)?[:. ]*$/,
    STRONG,
  ],
  ["contractNumber", /(smlouv[ayue]|pojistk[ayu])\b.{0,60}\b(c\.?|cislo|cislem)[:. ]*$/, 4],
  [
    "contractNumber",
    /(cislo (navrhu|nabidky|uveru|pojisteni)|(navrh|nabidka|pojisteni|uveru?|sporeni)\b.{0,40}\b(c\.|cislo)|smlouva|pojistka)[:. ]*$/,
  ],
  [
    "other",
    /\b(ico?|dic|tel\w*|mobil|rodne|r\. ?c|rc|uc(et|tu)|iban|vin|psc|prukazu|klienta|vlozka|spojeni|dodatek)\b.{0,12}$/,
  ],
  [
    "contractNumber",
    /(variabilni\w* symbol\w*|var\. ?symbol|\bvs)[:. ]*$|^((reg|ev|ref)\w*\.? ?)?(cislo|c\.)[: ]*$/,
    WEAK,
  ],
  ["other", /cislo|:$/, WEAK],
];

/** Follows the number of a contract that the document replaces. */
export const REPLACED_SUFFIX = /^,? ?(se |timto |bude |je |ktera )*(rusi|zanika|nahrazen|ukoncen)/;

export const PERCENT_TERMS: Term<"interestRate" | "deductible" | "discount" | "other">[] = [
  [
    "other",
    /(rpsn|sazb\w+ nakladu|prodleni|sankc|referencni|pribor|bez slev|pred slev|(zakladni|vyhlasen\w+|standardni) (\w+ )?sazb).*/,
  ],
  [
    "interestRate",
    /(vysledn|konecn)\w+ (\w+ ){0,2}sazb\w+|sazb\w+ (po|vcetne|se) (\w+ )?slev\w*|\b(po|se) (\w+ )?slev.* sazb.*/,
    STRONG,
  ],
  ["other", /(zvys|navys|sniz|zvyhodn).* o$/],
  ["discount", /(slev|bonus)\w*( (z|na|za) .*)?/],
  ["interestRate", /sazb[aouy]|\burok(em)?\b|urocen/],
  ["deductible", /spoluucast/],
  ["other", /poplat|ltv|pokut|:$/, WEAK],
];
