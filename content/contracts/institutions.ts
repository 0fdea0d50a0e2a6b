export type InstitutionKind = "insurer" | "lender" | "pension";

export interface Institution {
  kind: InstitutionKind;
  name: string;
  /** The company identification number (IČO). */
  companyId: string;
  /** Brands, abbreviations, and former or absorbed names that contracts may carry. */
  aliases: string[];
  email: string | null;
}

type Entry = [name: string, companyId: string, ...aliases: string[]];

const INSURERS: Entry[] = [
  ["Allianz pojišťovna", "47115971", "Allianz", "Wüstenrot pojišťovna", "Wüstenrot, životní pojišťovna"],
  ["AXA Assistance", "28225619", "Inter Partner Assistance"],
  ["BNP Paribas Cardif Pojišťovna", "25080954", "Cardif"],
  ["Colonnade Insurance", "04485297", "Colonnade", "AIG"],
  ["Česká podnikatelská pojišťovna", "63998530", "ČPP"],
  ["ČSOB Pojišťovna", "45534306", "IPB Pojišťovna"],
  ["Direct pojišťovna", "25073958", "Triglav"],
  ["ERGO Cestovní Pojišťovna", "49240196", "ERV", "Evropská Cestovní Pojišťovna", "ERV Evropská pojišťovna"],
  ["Generali Česká pojišťovna", "45272956", "Generali", "Česká pojišťovna"],
  ["HALALI, všeobecná pojišťovna", "60192402", "HALALI"],
  ["Hasičská vzájemná pojišťovna", "46973451"],
  ["Komerční pojišťovna", "63998017", "KB Pojišťovna"],
  ["Kooperativa pojišťovna", "47116617", "Kooperativa", "Pojišťovna České spořitelny"],
  ["MAXIMA pojišťovna", "61328464"],
  ["MetLife", "03926206", "Amcico"],
  ["NN Životní pojišťovna", "40763587", "ING Životní pojišťovna", "Aegon Pojišťovna"],
  ["Pillow pojišťovna", "04257111", "Pillow", "První klubová pojišťovna"],
  ["Pojišťovna VZP", "27116913", "PVZP"],
  ["Simplea pojišťovna", "07880014", "Simplea"],
  ["Slavia pojišťovna", "60197501"],
  ["SV pojišťovna", "61858714", "ERGO pojišťovna", "Victoria Volksbanken"],
  ["Union poisťovňa", "24263796", "Union pojišťovna"],
  [
    "UNIQA pojišťovna",
    "49240480",
    "UNIQA",
    "AXA pojišťovna",
    "AXA životní pojišťovna",
    "Česko-rakouská pojišťovna",
  ],
  ["YOUPLUS Životní pojišťovna", "13991418", "YOUPLUS"],
];

const LENDERS: Entry[] = [
  ["Air Bank", "29045371"],
  ["Banka CREDITAS", "63492555", "Max banka", "Expobank"],
  ["Česká spořitelna", "45244782"],
  ["ČSOB", "00001350", "Československá obchodní banka", "Poštovní spořitelna"],
  ["ČSOB Hypoteční banka", "13584324", "Hypoteční banka"],
  ["ČSOB Stavební spořitelna", "49241397", "Českomoravská stavební spořitelna"],
  ["Fio banka", "61858374"],
  ["J&T Banka", "47115378"],
  ["Komerční banka", "45317054"],
  ["mBank", "27943445"],
  ["Modrá pyramida", "60192852"],
  ["MONETA Money Bank", "25672720", "GE Money Bank", "Wüstenrot hypoteční banka"],
  ["MONETA Stavební Spořitelna", "47115289", "Wüstenrot stavební spořitelna"],
  ["Oberbank", "26080222"],
  ["Partners Banka", "09727094"],
  ["Raiffeisen stavební spořitelna", "49241257", "HYPO stavební spořitelna"],
  ["Raiffeisenbank", "49240901", "Equa bank", "eBanka"],
  ["Stavební spořitelna České spořitelny", "60197609", "Buřinka"],
  ["Trinity Bank", "25307835", "Moravský Peněžní Ústav"],
  ["UniCredit Bank", "64948242", "HVB Bank", "Živnostenská banka"],
];

const PENSION_COMPANIES: Entry[] = [
  ["Allianz penzijní společnost", "25612603", "Allianz penzijní fond"],
  ["Conseq penzijní společnost", "27916430", "AEGON Penzijní společnost"],
  ["Česká spořitelna - penzijní společnost", "61672033", "Penzijní fond České spořitelny"],
  ["ČSOB Penzijní společnost", "61859265", "ČSOB Penzijní fond"],
  [
    "Generali penzijní společnost",
    "61858692",
    "Penzijní společnost České pojišťovny",
    "Penzijní fond České pojišťovny",
  ],
  ["KB Penzijní společnost", "61860018", "Penzijní fond Komerční banky"],
  ["NN Penzijní společnost", "63078074", "ING Penzijní společnost", "ING Penzijní fond"],
  ["Rentea penzijní společnost", "09701125", "Rentea"],
  ["UNIQA penzijní společnost", "61859818", "AXA penzijní společnost", "AXA penzijní fond"],
];

const EMAILS: Record<string, string> = {
  "Allianz pojišťovna": "info@allianz.cz",
  "Hasičská vzájemná pojišťovna": "info@hvp.cz",
  "Kooperativa pojišťovna": "info@koop.cz",
  "Pillow pojišťovna": "info@pillow.cz",
  "YOUPLUS Životní pojišťovna": "info@youplus.cz",
};

function toInstitutions(kind: InstitutionKind, entries: Entry[]): Institution[] {
  return entries.map(([name, companyId, ...aliases]) => ({
    kind,
    name,
    companyId,
    aliases,
    email: EMAILS[name] ?? null,
  }));
}

export const INSTITUTIONS = [
  ...toInstitutions("insurer", INSURERS),
  ...toInstitutions("lender", LENDERS),
  ...toInstitutions("pension", PENSION_COMPANIES),
];
