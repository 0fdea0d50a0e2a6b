import type { LetterEntry } from "@/shared/negotiation/plan-content";
import { isExistingLoan, isNegotiating, isNewLoan, isRefixing } from "./conditions";

const GREETING = ["Dobrý den,"];
const SIGNATURE = ["S pozdravem\n{fullName}", "S pozdravem"];
const REPLY_REQUEST = [
  "Odpověď prosím pošlete písemně do sedmi dnů, včetně všech poplatků, podmínek slev a doby platnosti nabídky.",
];

const BETTER_RATE = {
  id: "better-rate",
  cs: { title: "Žádost o lepší sazbu", text: "První krok, i bez nabídky odjinud" },
  en: { title: "Ask for a better rate", text: "The first step, even without a rival offer" },
};

export const letters: LetterEntry[] = [
  {
    ...BETTER_RATE,
    isApplicable: isNewLoan,
    subject: "Žádost o individuální úrokovou sazbu",
    paragraphs: [
      GREETING,
      ["vybírám banku pro hypotéku ve výši {amountCzk} se splatností {term} a fixací na {fixation}."],
      [
        "Srovnatelný úvěr lze dnes získat se sazbou {aimRate}. Žádám proto o individuální posouzení a o sazbu {openRate} bez placených doplňkových služeb.",
        "Porovnávám více nabídek, a žádám proto o individuální posouzení a o Vaši nejlepší sazbu bez placených doplňkových služeb.",
      ],
      REPLY_REQUEST,
      SIGNATURE,
    ],
  },
  {
    ...BETTER_RATE,
    isApplicable: (facts) => isNegotiating(facts) && facts.marketSource === "ownOffer",
    subject: "Odpověď na nabídku úrokové sazby hypotéky",
    paragraphs: [
      GREETING,
      ["děkuji za nabídku sazby {ownOfferRate} s fixací na {fixation}."],
      [
        "Chci u Vás zůstat. Než se rozhodnu, prosím o nové posouzení a o sazbu {openRate} bez placených doplňkových služeb.",
      ],
      REPLY_REQUEST,
      SIGNATURE,
    ],
  },
  {
    ...BETTER_RATE,
    isApplicable: isRefixing,
    subject: "Žádost o výhodnější úrokovou sazbu pro další fixaci",
    paragraphs: [
      GREETING,
      [
        "splácím u Vás hypotéku, jejíž fixace končí {fixationEnd}.",
        "splácím u Vás hypotéku a vybírám její další fixaci.",
      ],
      [
        "Srovnatelný úvěr lze dnes získat se sazbou {aimRate}. Chci u Vás zůstat, a pro navazující fixaci na {fixation} proto žádám o sazbu {openRate} bez placených doplňkových služeb.",
        "Chci u Vás zůstat, a pro navazující fixaci na {fixation} proto žádám o Vaši nejlepší sazbu bez placených doplňkových služeb.",
      ],
      REPLY_REQUEST,
      SIGNATURE,
    ],
  },
  {
    ...BETTER_RATE,
    isApplicable: isNegotiating,
    subject: "Žádost o snížení úrokové sazby hypotéky",
    paragraphs: [
      GREETING,
      ["splácím u Vás hypotéku se sazbou {currentRate}, jejíž fixace končí {fixationEnd}."],
      [
        "Srovnatelný úvěr lze dnes získat se sazbou {aimRate}. Chci u Vás zůstat, a žádám proto o snížení sazby dodatkem na {openRate}, bez placených doplňkových služeb.",
        "Prosím o sdělení, zda mi sazbu můžete dodatkem snížit, a to bez placených doplňkových služeb.",
      ],
      ["Pokud by dodatek měnil konec fixace, uveďte prosím nové datum."],
      REPLY_REQUEST,
      SIGNATURE,
    ],
  },
  {
    id: "match-offer",
    isApplicable: isNegotiating,
    cs: { title: "Žádost o dorovnání nabídky", text: "Přiložte k ní nabídku druhé banky" },
    en: { title: "Ask to match an offer", text: "Attach the other bank’s offer" },
    subject: "Žádost o dorovnání konkurenční nabídky hypotéky",
    paragraphs: [
      GREETING,
      [
        "{rivalBank} mi na úvěr ve výši {amountCzk} nabízí sazbu {rivalRate} s fixací na {fixation}. Nabídku přikládám.",
        "na úvěr ve výši {amountCzk} mám výhodnější nabídku jiné banky, kterou přikládám.",
      ],
      [
        "Přednost dávám dohodě s Vámi. Prosím o sdělení, zda tyto podmínky dokážete dorovnat nebo překonat, případně o předání žádosti tomu, kdo o ní může rozhodnout.",
      ],
      REPLY_REQUEST,
      SIGNATURE,
    ],
  },
  {
    id: "payoff-figure",
    isApplicable: isExistingLoan,
    cs: { title: "Žádost o vyčíslení dluhu", text: "K ničemu vás nezavazuje" },
    en: { title: "Ask for the pay-off figure", text: "It commits you to nothing" },
    subject: "Žádost o vyčíslení částky k předčasnému splacení hypotéky",
    paragraphs: [
      GREETING,
      [
        "mám v úmyslu předčasně splatit hypotéku, kterou u Vás splácím. Podle § 117 odst. 6 zákona č. 257/2016 Sb., o spotřebitelském úvěru, žádám o vyčíslení dlužné částky ke dni {payoffDay}.",
        "mám v úmyslu předčasně splatit hypotéku, kterou u Vás splácím. Podle § 117 odst. 6 zákona č. 257/2016 Sb., o spotřebitelském úvěru, žádám o vyčíslení dlužné částky ke dni příští splátky.",
      ],
      ["Uveďte prosím zvlášť jistinu, úroky a případnou náhradu nákladů, včetně postupu jejího výpočtu."],
      ["Údaje potřebuji pro své rozhodnutí. Tento dopis není závaznou žádostí o předčasné splacení."],
      SIGNATURE,
    ],
  },
  {
    id: "announce-repayment",
    isApplicable: isExistingLoan,
    cs: { title: "Oznámení o splacení na konci fixace", text: "Pošlete, až budete mít peníze jisté" },
    en: { title: "Announce repayment at the fixation’s end", text: "Send it once the money is certain" },
    subject: "Oznámení o splacení hypotéky ke konci fixace",
    paragraphs: [
      GREETING,
      [
        "oznamuji Vám, že ke dni {fixationEnd}, kdy končí období pevné úrokové sazby, splatím celý zůstatek své hypotéky.",
        "oznamuji Vám, že ke konci současného období pevné úrokové sazby splatím celý zůstatek své hypotéky.",
      ],
      [
        "Potvrďte mi prosím, že splacení proběhne bez náhrady nákladů podle § 117 odst. 3 zákona č. 257/2016 Sb., a sdělte mi přesnou částku a platební údaje.",
      ],
      [
        "Pro případ refinancování žádám také o souhlas se zřízením zástavního práva pro novou banku. Po splacení prosím o potvrzení o zániku Vašeho zástavního práva.",
      ],
      SIGNATURE,
    ],
  },
];
