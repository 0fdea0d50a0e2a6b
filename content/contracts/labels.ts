import type { LimitField } from "@/shared/contracts/details";

// The wording of Czech contracts. Every pattern matches lower-case text without accents.

/**
 * In a label, the term that ends nearest to the value decides its role, so a pattern that ends in `.*`
 * overrides all others. A term of `WEAK` weight counts only where no other matches.
 */
export type Term<Role extends string> = [role: Role, pattern: RegExp, weight?: number];

export const WEAK = 1;
export const NORMAL = 3;
const STRONG = 5;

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
  ["employerContribution", /(?<!bez prispevku )zamestnavatel.*/],
  ["contribution", /prispev\w+|prispivat|ulozk\w+|mesicni vklad|pravideln\w+ (\w+ )?(investic|vklad)|sporit/],
  ["deductible", /(spoluucast\w*|podil na skode)( (z|u|pro|na|k) .*)?/],
  [
    "discount",
    /(?<!po |pred |bez |vcetne |se |(?:odecteni|uplatneni|zapocteni|vsech) )\b(slev[ayu]|bonus|prirazk[au])\b( (z|na|za) [^,]*)?|slev\w+ (ve vysi|o)$/,
  ],
  [
    "loanAmount",
    /(vyse|vysi|castka|objem|limit) (\w+ )?(uveru|pujcky|hypoteky)|(uver|pujck[au]|hypotek[au]|prostredky)\b((?!spla[tc]).){0,60} (ve|do) (celkove )?vys[ie]|jistin[au]|(pujcujeme|pujcime|pujcujete|pujcena castka|(poskytnut|schvalen)\w+ (uver|castk))|uverovy (ramec|limit)/,
  ],
  [
    "sum",
    /poj(istn\w+|\.) ?castk\w+|limit\w*( pojistneho)?|(hranic\w+|vyse) (pojistneho )?plneni|vyplatime|uhradime|\baz do\b|do vyse|vyse kryti/,
  ],
  [
    "premium",
    /pojistne(ho|m)?\b(?! (plneni|castk|udalost|podmin|smlouv|nebezpec|kryti|dob|rizik|hodnot|obdobi))|za pojistne obdobi|cena (za |vaseho |celeho )?pojisteni/,
  ],
  [
    "payment",
    /splatk(a|y|u|ou|ach|ami)\b|splatek|anuit\w+|k uhrade|k zaplaceni|k platbe|\bplatba\b|(vyse|castka) (\w+ )?platby|platite?\b|splacet|splacite|\bstoji\b|hradite|vychazi na|predpis\b/,
  ],
  ["total", /celkem|soucet|po sleve|po slevach|\bcena\b/, WEAK],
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

/** Phrases whose frequency word does not describe the amount after them. */
export const SCHEDULE_PHRASE = /pri .{0,30}(platbe|placeni)|obdobi (je|cini) \w+( rok| mesic\w*)?/g;

export const LOAN_INSTALMENT_LABEL = /splat|splac|anuit|mesicn/;

export type CoverRole = LimitField | "other";

export const COVER_TERMS: Term<CoverRole>[] = [
  [
    "other",
    /(vedlejsi|ostatni) (stavb|budov|objekt).*|(smrt\w*|invalidit\w+) (\w+ ){0,2}(uraz|nehod).*|odpovednost\w* (zamestnan|z vykonu|z drzby|z vlastnictvi|vlastnika).*|(zpozdeni|zubni|stomatolog|cennosti|zprosteni).*/,
  ],
  [
    "other",
    /asisten|storno|pravni (ochran|pomoc)|uraz|garaz|odtah|nahradni voz|neschopnost|hospitaliz|stavebni soucasti|elektronik|jizdni kol|vandal|prepeti|zivel|odcizeni|\bstret/,
    WEAK,
  ],
  ["liability", /odpovednost.{0,60}|povinne\w* ruceni/],
  ["liability", /(ujm|skod)\w* na (zdravi|majetku|veci)|(majetkov|vecn)\w+ (skod|ujm)/, WEAK],
  ["collision", /havari|kasko|all ?risk|castka vozidla/],
  ["contents", /(?<!(clen|vedeni|provoz|spolecn)\w{0,3} )domacnost|vybaveni( bytu| domu)?|\bmovit\w+ vec/],
  [
    "building",
    /\bstavb[ayu]\b|staveb\b|budov|nemovitost|\bdum\b|\bdomu\b|\bbytu?\b|bytov\w+ jednotk|\bchat[ay]\b|chalup/,
  ],
  ["medical", /lecebn\w+ vyloh|naklady na leceni|lecebne naklady|\blecb[au]\b/],
  ["luggage", /zavazad/],
  ["death", /smrt|umrti/],
  ["disability", /invalidit/],
  ["illness", /(vazn|kritick)\w+ (onemocneni|nemoc|chorob)/],
  ["injury", /trval\w+ nasledk/],
  ["flood", /povod(en|ne)/, WEAK],
  ["glass", /\bskel\b|\bskl[ao]\b/],
];

export const NOT_COVERED =
  /nesjednan\w*|nesjednava\w*|neni sjednan\w*|nepojisten\w*|neni pojisten\w*|nezvolen\w*|^ne$/g;

export const NO_DEDUCTIBLE = /bez spoluucasti/g;

export type DateRole = "start" | "end" | "renewal" | "fixationEnd" | "signed" | "other";

export const DATE_TERMS: Term<DateRole>[] = [
  [
    "other",
    /(nahrazuj|\brusi\b|puvodni|predchozi|dosavadni|platnost (nabidky|navrhu)|nabidka (plati|je platna)|zelen\w+ kart|(ucinnost|pocatek)\w* (dodatku|zmeny))((?! a ).)*/,
  ],
  [
    "other",
    /(podmin|sazebnik|cenik|\bvpp).{0,40}( od| ode dne| ze dne):?$|(fix|sazb).{0,40} od:?$|(pocatek|zacatek) (\w+ )?(fix|splac|cerpani).*/,
  ],
  [
    "fixationEnd",
    /(konec|konce|ukonceni) (\w+ ){0,2}(fix|platnosti (\w+ ){0,2}sazby|pevn\w+ (\w+ )?sazby).*|(fix|pevn|sazb).{0,70}\b(do|konci)( dne| dnem)?:?$|fixac\w+|refix.*|zmen[ay] (urokove )?sazby.*/,
  ],
  ["renewal", /vyroc\w+( \w+){0,3}|obnov\w+|prolong\w+|(dalsi|pristi)\w* pojistn\w+ (obdobi|rok).*/],
  [
    "start",
    /(pocat(ek|ku|kem)|zacat(ek|ku|kem)|zacina|pocina\w*|vznik\w*|ucinnost\w*)\b|(plati|platnost\w*|platna|ucinna|sjednava( se)?|pojisten\w*|kryti|chranime( vas)?|neurcitou) ode?( dne)?:?$|odjezd|\bod ?[/-] ?do:?$/,
  ],
  ["end", /\bkon(ec|ce|ci|cem)\b|(plati|platnost|pojisten\w*) do:?$|navrat/],
  ["signed", /sjednani|sjednan[oa] dne|uzavreni|uzavren[ao]|podpis\w*|podepsan\w*|\bve? .{2,30} dne:?$/],
  [
    "other",
    /naroz\w+|\bnar\.|splatn\w+.*|splatk\w+.*|uhrad\w+.*|zaplat\w+.*|registrac\w+|provozu:?$|vystaven\w+|tisk\w*|cerpani.*|vydan\w+/,
  ],
  ["start", /\bode?( dne)?:?$|(pojistna doba|doba pojisteni|doba trvani|termin|platnost)[a-z ]*:?$/, WEAK],
  ["end", /\bdo:?$|^([/-]|az)$/, WEAK],
  ["other", /datum|:$/, WEAK],
];

export const NUMBER_TERMS: Term<"contractNumber" | "other">[] = [
  [
    "other",
    /(nahra[zd]|\brus[ie]|zrus|puvodni|predchoz|dosavadni|\bstar[ea]\b|ramcov|skupinov|vinkul|zastavni|souvisejici).*/,
  ],
  ["other", /(zprostredkov|makler|ziskatel|poradce|spoluprac|zastoupeni)\w*( smlouv\w+)?( c\.| cislo)?:?$/],
  [
    "contractNumber",
    /(cislo|\bc\.) ?(navrhu ?\/? ?|nabidky |vasi |nove )?(pojistne |poj\. ?|uverove |penzijni )?(smlouvy|pojistky)( o [a-z ]+| dps| ?[(/][a-z /]+\)?| je)?[:. ]*$/,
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
  ["interestRate", /(vysledn|konecn)\w+ (\w+ ){0,2}sazb\w+|sazb\w+ (po|vcetne|se) (\w+ )?slev\w*/, STRONG],
  ["discount", /(slev|bonus)\w*( (z|na|za) .*)?/],
  ["interestRate", /sazb[aouy]|\burok(em)?\b|urocen/],
  ["deductible", /spoluucast/],
  ["other", /poplat|ltv|pokut|:$/, WEAK],
];

export const FREQUENCY_TERMS: Term<"payment" | "period" | "other">[] = [
  ["other", /(☐|□|\[ ?\]|kc|czk|,-|%) ?\/?$|pocet (splatek|plateb)$/],
  ["payment", /(☒|☑|■|✓|✔|\[x\]|(?<!\d ?)\bx)$/, STRONG],
  ["period", /pojistn\w+ obdobi\w*.{0,25}$/],
  ["payment", /(frekvence|cetnost|interval|periodicita|perioda|jak casto).{0,30}$/, 4],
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

/** Each keyword counts at most a few times, and most in the title. */
export const TYPE_KEYWORDS = {
  insurance: [
    /pojistn\w+ smlouv|pojistka/,
    /pojistnik/,
    /pojistitel|pojistovna/,
    /pojistne\b/,
    /pojisteni\b|povinne ruceni/,
  ],
  loan: [/uver|pujck|hypote/, /dluznik|veritel/, /urok/, /rpsn|sazba nakladu/, /anuit|cerpani|jistin|fixac/],
  pension: [
    /penzijn\w+ (sporeni|pripojisteni)/,
    /ucastnik/,
    /prispev/,
    /penzijni (spolecnost|fond)|transformovan/,
    /strategie sporeni|urcen\w+ osob/,
  ],
  investment: [
    /investic\w+ (sluz|program|smlouv|spolecnost|uc[et]|produkt)|investovani/,
    /podilov\w+ (list|fond)/,
    /cenn\w+ papir/,
    /\bisin\b/,
    /investor|vstupni poplatek/,
  ],
  other: [
    /stavebni\w* sporeni/,
    /cilov\w+ castk/,
    /statni podpor/,
    /najemni smlouv|najemce/,
    /dodavk\w+ (elektriny|plynu)/,
  ],
};

export const MORTGAGE_KEYWORDS = /hypote|zastavni pravo|uver\w* na bydleni|zastav\w+ nemovit/;

export const CATEGORY_KEYWORDS = {
  car: [
    /vozid|autopojisteni|\baut[ao]\b/,
    /povinne\w* ruceni/,
    /havarijni/,
    /\bvin\b|\bspz\b|\brz\b|registracni znack/,
    /tovarni znack|vykon motoru|zdvihovy|objem valcu/,
  ],
  property: [
    /pojisteni (majetku|bydleni|domova)|majetkove pojisteni/,
    /(?<!(clen\w{0,3}|vedeni\w?|provoz\w{0,2}|spolecne) )domacnost/,
    /\bstavb[ay]\b|budov|pojisteni (nemovitosti|bytu|domu)/,
    /misto pojisteni/,
    /rodinn\w+ d[uo]m|bytov\w+ jednotk|podlahov|povod(en|ne)/,
  ],
  liability: [
    /(obcansk\w+|osobni) odpovednost|odpovednosti? (obcan|zamestnance)/,
    /(bezn|obcansk)\w+ zivot/,
    /vykonu povolani/,
    /pojisteni odpovednosti(?!.*(vozid|provoz))/,
  ],
  travel: [
    /cestovni\w* pojist|na cesty/,
    /lecebn\w+ vyloh/,
    /zavazad/,
    /storno|zajezd/,
    /(ucel|cil|typ|termin) cesty|destinace|repatriac/,
  ],
  life: [
    /zivotni\w* pojist/,
    /smrt|umrti/,
    /invalidit/,
    /obmyslen/,
    /doziti|zavazn\w+ (onemocneni|nemoc)|neschopnost/,
  ],
};

/** Words before an institution's name that show it to be the provider. */
export const PROVIDER_LABEL =
  /(pojistitel\w*|pojistovna|veritel\w*|poskytovatel\w*|^banka|spolecnost\w*|mezi)[: ]*$/;

/** Words before an institution's name that show it to be a third party. */
export const THIRD_PARTY_LABEL =
  /(predchoz|puvodni|dosavadni|minul|nahra[zd]|\brusi|zprostredk|makler|poradce|spojeni|\buc(et|tu)\b|veden\w+ u|vinkul|prospech|zastavni|refinanc|splaceni|prevod|zdravotni|asisten)((?!\b(s|je) pojistitel).){0,70}$|\bu$/;
