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

export const MORTGAGE_KEYWORDS = [
  /hypote|uver\w* na bydleni/,
  /zastavni pravo|zastav\w+ nemovit/,
  /nemovit/,
  /fixac/,
];

/** A line that holds only the name of a field, without a colon. */
export const BARE_LABEL =
  /^(cislo|datum|pocatek|konec|frekvence|zpusob|splatnost|spoluucast|limit|vyse|jmeno|adresa|rodne cislo|(celkove |rocni |bezne )*pojistne|pojistna (castka|doba)|pojist(nik|eny|itel)$)[a-z ]{0,25}$/;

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
