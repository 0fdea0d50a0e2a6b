import { CHECKED_BOX } from "./clauses";
import { STRONG, type Term, WEAK } from "./term";

export type DateRole = "start" | "end" | "renewal" | "fixationEnd" | "signed" | "other";

export const DATE_TERMS: Term<DateRole>[] = [
  [
    "other",
    /(nahrazuj|\brusi\b|puvodni|predchozi|dosavadni|platnost (nabidky|navrhu)|nabidka (plati|je platna)|zelen\w+ kart|\bsouhlas\b|(ucinnost|pocatek)\w* (dodatku|zmeny))((?! a ).)*/,
  ],
  [
    "other",
    /(podmin|sazebnik|cenik|\bvpp).{0,40}( od| ode dne| ze dne):?$|(fix|sazb).{0,40} od:?$|\b(ktery|jenz) (\w+ )?ucinn.*|(pocatek|zacatek) (\w+ )?(fix|splac|cerpani).*/,
  ],
  [
    "fixationEnd",
    /(konec|konce|ukonceni) (\w+ ){0,2}(fix|platnosti (\w+ ){0,2}sazby|pevn\w+ (\w+ )?sazby).*|(fix|pevn|sazb).{0,70}\b(do|konci)( dne| dnem)?:?$|fixac\w+|refix.*|zmen[ay] (urokove )?sazby.*/,
  ],
  ["renewal", /vyroc\w+( \w+){0,3}|obnov\w+|prolong\w+|(dalsi|pristi)\w* pojistn\w+ (obdobi|rok).*/],
  [
    "start",
    /(pocat(ek|ku|kem)|zacat(ek|ku|kem)|zacina|pocina\w*|vznik\w*|ucinnost\w*)\b|(plati|trva|platnost\w*|platna|ucinna|sjednava( se)?|pojisten\w*|kryti|chranime( vas)?|neurcitou) ode?( dne)?:?$|odjezd|\bod ?[/-] ?do:?$/,
  ],
  ["end", /\bkon(ec|ce|ci|cem)\b|(plati|platnost|pojisten\w*) do:?$|navrat/],
  [
    "signed",
    /sjednani|sjednan[oa] dne|uzavreni|uzavren[ao]|(uzav(rel|ira)|podepsal).* dne$|podpis\w*|podepsan\w*|\bve? .{2,30} dne:?$/,
  ],
  [
    "other",
    /naroz\w+|\bnar\.|splatn\w+.*|splatk\w+.*|uhrad\w+.*|zaplat\w+.*|registrac\w+|provozu:?$|vystaven\w+|tisk\w*|(uzavr|podeps)\w+ do$|cerpani.*|vydan\w+/,
  ],
  ["start", /\bode?( dne)?:?$|(pojistna doba|doba pojisteni|doba trvani|termin|platnost)[a-z ]*:?$/, WEAK],
  ["end", /\bdo:?$|^([/-]|az)$/, WEAK],
  ["other", /datum|:$/, WEAK],
];

export const FREQUENCY_TERMS: Term<"payment" | "period" | "other">[] = [
  ["other", /(☐|□|\[ ?\]|kc|czk|,-|%) ?\/?$|pocet (splatek|plateb)$/],
  ["payment", new RegExp(String.raw`(${CHECKED_BOX.source}|(?<!\d ?)\bx)$`), STRONG],
  ["period", /pojistn\w+ obdobi\w*.{0,25}$/],
  ["payment", /(frekvence|cetnost|interval|periodicita|perioda|jak casto|druh pojistneho).{0,30}$/, 4],
  ["payment", /(placen|platb|plateb|plati|splatn|splat(ky|ek)|hrazen|hradi|uhrad).{0,25}$/],
  ["other", /:$/, WEAK],
];

export const DURATION_TERMS: Term<"fixation" | "other">[] = [
  ["fixation", /fix\w+|platnosti (\w+ ){0,2}sazby|pevn\w+|nemenn\w+/],
  ["other", /splatnost|trvani|splaceni|vek\b/],
];

/** The number of months that each frequency word means. Longer words come first, since "pulrocni" contains "rocni". */
export const FREQUENCY_WORDS: [months: number, pattern: RegExp][] = [
  [0, /jednorazov\w+/],
  [6, /pololet\w+|pulrocn\w+|pul roku|(2 ?x|dvakrat) (rocne|za rok)|\b(6|sest\w*) ?mesic\w+/],
  [3, /ctvrtlet\w+|ctvrtrocn\w+|kvartal\w*|(4 ?x|ctyrikrat) (rocne|za rok)|\b(3|tri) ?mesic\w+/],
  [1, /12 ?x (rocne|za rok)|(?<!\d ?)\bmesicn\w+|(\b1|jeden|\bza|kazdy|\/) ?mes(ic\b|\.)/],
  [12, /\brocn[ei]\w*|(\b1|jeden|jednoho|\bza|kazdy|\/) ?roku?\b|\b12 ?mesic\w+/],
];
