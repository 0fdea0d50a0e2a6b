import {
  canThreatenToLeave,
  hasRateNotice,
  isExistingLoan,
  isMidFixation,
  isOwnOfferLowest,
  isRefixing,
} from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const refixingTips: TipDefinition[] = [
  {
    id: "ask-own-bank-early",
    evidence: "law",
    isApplicable: (facts) => isRefixing(facts) && !hasRateNotice(facts),
    worth: "rateGapCzk",
    cs: {
      title: "Nečekejte na dopis z banky",
      action:
        "O novou sazbu si své bance řekněte půl roku před koncem fixace. Dejte jí na odpověď dva týdny a mezitím obejděte konkurenci.",
      why: "Banka smí s oznámením čekat až do doby tří měsíců před koncem. Srovnání, odhad a schválení jinde přitom zaberou týdny. Kdo se ozve první, má čas na dvě kola a dává najevo, že sazbu sleduje.",
      say: [
        "Fixace mi končí {fixationEnd} a už teď porovnávám nabídky. Pošlete mi prosím do dvou týdnů tu svou, ať s vámi můžu počítat.",
        "Blíží se mi konec fixace a už teď porovnávám nabídky. Pošlete mi prosím do dvou týdnů tu svou, ať s vámi můžu počítat.",
      ],
      objection: "Na to je brzy, nabídka vám přijde automaticky.",
      reply: "Jiné banky mi sazbu řeknou už dnes. Byla by škoda, kdyby ta vaše přišla až po mém rozhodnutí.",
      basis:
        "Novou sazbu musí banka oznámit nejpozději tři měsíce před koncem fixace (§ 102 odst. 3 zákona č. 257/2016 Sb.). Dřív vyhovět může, ale nemusí.",
      when: "V posledním roce fixace, dokud od své banky nemáte nabídku.",
      inYourCase:
        "Vaše banka musí sazbu oznámit do {noticeDay}. Mezi {startRate} a {targetRate} je rozdíl {rateGapCzk} za {period}.",
    },
    en: {
      title: "Do not wait for the bank’s letter",
      action:
        "Ask your own bank for its new rate six months before the fixation ends. Give it two weeks to answer, and visit its competitors in the meantime.",
      why: "The bank may hold its notice until three months before the end, while comparing, valuing and approval elsewhere take weeks. By moving first you gain time for two rounds, and show that you watch the rate.",
      say: [
        "My fixation ends on {fixationEnd}, and I am already comparing offers. Please send me yours within two weeks, so that I can consider you.",
        "My fixation ends soon, and I am already comparing offers. Please send me yours within two weeks, so that I can consider you.",
      ],
      objection: "It is too early. The offer will reach you automatically.",
      reply:
        "Other banks will give me a rate today. It would be a pity if yours arrived after I had decided.",
      basis:
        "A bank must announce the new rate at least three months before the fixation ends (section 102(3) of Act 257/2016). It may answer sooner, but need not.",
      when: "In the last year of a fixation, until your own bank has made an offer.",
      inYourCase:
        "Your bank must announce its rate by {noticeDay}. The gap between {startRate} and {targetRate} is {rateGapCzk} over {period}.",
    },
  },
  {
    id: "answer-the-letter",
    evidence: "experience",
    isApplicable: (facts) => isRefixing(facts) && hasRateNotice(facts) && !isOwnOfferLowest(facts),
    worth: "rateGapCzk",
    cs: {
      title: "Na dopis s novou sazbou odpovězte",
      action:
        "Poznamenejte si den, kdy oznámení přišlo, a do týdne písemně požádejte o lepší sazbu. Ve smlouvě si ověřte, do kdy musíte případný odchod ohlásit.",
      why: "Když neuděláte nic, sazba z dopisu zpravidla začne platit na celou další fixaci. Banka s tím u mnoha klientů počítá, a nemá tedy důvod začínat svou nejlepší cenou.",
      say: [
        "Sazbu {ownOfferRate} z vaší nabídky nepřijímám. Chci u vás zůstat, ale za {openRate}. Kdo o tom může rozhodnout?",
        "Sazbu z vašeho dopisu nepřijímám. Chci u vás zůstat, ale za cenu, která obstojí vedle konkurence. Kdo o tom může rozhodnout?",
      ],
      objection: "Ta nabídka už je připravená přímo pro vás.",
      reply: "Děkuji, trh je ale níž. Pošlete ji prosím k novému posouzení a dejte mi vědět do týdne.",
      basis:
        "Že mlčení znamená souhlas, uvádějí shodně čeští zprostředkovatelé; rozhoduje vaše smlouva. Tři měsíce od oznámení smíte splatit zdarma (§ 117 odst. 3 zákona č. 257/2016 Sb.).",
      when: "Jakmile vám banka oznámí sazbu na další období.",
      inYourCase: "Přijmout {startRate} místo {targetRate} by vás stálo {rateGapCzk} za {period}.",
    },
    en: {
      title: "Answer the new-rate letter",
      action:
        "Note the day on which the notice arrived, and ask in writing for a better rate within a week. Check in your contract by when you must announce that you are leaving.",
      why: "If you do nothing, the rate in the letter normally applies for the whole next fixation. The bank counts on that with many clients, so it has no reason to open with its best price.",
      say: [
        "I do not accept the {ownOfferRate} in your offer. I want to stay with you, but at {openRate}. Who can decide that?",
        "I do not accept the rate in your letter. I want to stay with you, but at a price that stands up to the competition. Who can decide that?",
      ],
      objection: "That offer was already prepared specially for you.",
      reply: "Thank you, but the market is lower. Please have it reviewed, and let me know within a week.",
      basis:
        "Czech brokers agree that silence accepts the rate; your contract decides. For three months from the notice you may repay for free (section 117(3) of Act 257/2016).",
      when: "As soon as your bank announces the rate for the next period.",
      inYourCase: "Accepting {startRate} instead of {targetRate} would cost you {rateGapCzk} over {period}.",
    },
  },
  {
    id: "request-payoff-figure",
    evidence: "law",
    isApplicable: (facts) => isExistingLoan(facts) && canThreatenToLeave(facts),
    cs: {
      title: "Požádejte o vyčíslení dluhu",
      action:
        "Když jednání uvázne, napište bance, že zvažujete předčasné splacení, a požádejte o vyčíslení ke konkrétnímu dni. Svá čísla pak mějte po ruce, může vám zavolat.",
      why: "Vyčíslení potřebujete k přechodu tak jako tak. Pro banku je to první skutečný krok k odchodu, a tak se případ může dostat k lidem, kteří mají klienty udržet a smějí slevit víc než pobočka.",
      say: [
        "Mám v úmyslu úvěr splatit. Prosím o vyčíslení dlužné částky ke dni {payoffDay}, včetně případné náhrady nákladů a jejího výpočtu.",
        "Mám v úmyslu úvěr splatit. Prosím o vyčíslení dlužné částky, včetně případné náhrady nákladů a jejího výpočtu.",
      ],
      objection: "Nejdřív musíte podat závaznou žádost o splacení.",
      reply: "Ty údaje mi podle zákona náleží právě k rozhodnutí. Závaznou žádost zatím nepodávám.",
      basis:
        "Vyčíslení vám banka dluží bez zbytečného odkladu (§ 117 odst. 6 zákona č. 257/2016 Sb.). Že po něm zavolá s nabídkou, dokládá jen jednotlivá zkušenost.",
      when: "Když vaše banka odmítla slevit a vy máte kam odejít.",
    },
    en: {
      title: "Ask for the pay-off figure",
      action:
        "When talks stall, write that you are considering early repayment and ask for the pay-off figure for a specific day. Then keep your numbers at hand, as the bank may ring.",
      why: "You need that figure to move anyway. To the bank it is the first real step towards leaving, so your case may reach the people whose job is to keep clients, and who can give more than a branch.",
      say: [
        "I intend to repay the loan. Please give me the amount owed on {payoffDay}, including any fee and how it is calculated.",
        "I intend to repay the loan. Please give me the amount owed, including any fee and how it is calculated.",
      ],
      objection: "You must first file a binding repayment request.",
      reply:
        "The law gives me those figures precisely so that I can decide. I am not making a binding request yet.",
      basis:
        "The bank owes you the figure without undue delay (section 117(6) of Act 257/2016). That it then rings with an offer rests on a single anecdote.",
      when: "When your bank has refused a discount and you have somewhere to go.",
    },
  },
  {
    id: "keep-cheap-loan",
    evidence: "calculation",
    isApplicable: ({ fixationEnd, currentRate = Infinity, marketRate = 0 }) =>
      fixationEnd !== undefined && currentRate <= marketRate,
    worth: "moveLossCzk",
    worthKind: "avoidedCost",
    cs: {
      title: "Levnou hypotéku nechte doběhnout",
      action:
        "Vychází-li vaše sazba lépe než dnešní nabídky, nerefinancujte a nepodepisujte dodatek, který by fixaci ukončil dřív. Rozdíl proti dnešní splátce si raději odkládejte.",
      why: "Do konce fixace vám banka zdražit nesmí. Každý měsíc staré sazby je váš zisk, a proto vám může sama nabízet „jistotu na další roky“ už teď. Z úspor pak snížíte dluh, až to bude zdarma.",
      say: [
        "Sazbu {currentRate} si nechávám až do {fixationEnd}. O nové se pobavme jen tehdy, pokud začne platit až potom.",
        "Současnou sazbu si nechávám do konce fixace. O nové se pobavme jen tehdy, pokud začne platit až potom.",
      ],
      objection: "Když přefixujete hned, ochráníte se před dalším růstem.",
      reply: "Spočítejte mi, kolik do původního konce fixace zaplatím navíc. To je cena té ochrany.",
      basis: "Výpočet z úroků a nákladů přechodu. Jaké sazby budou na konci vaší fixace, nikdo neví.",
      when: "Až do konce fixace, pokud platíte méně, než banky dnes nabízejí.",
      inYourCase:
        "Platíte {currentRate}, nejlepší srovnatelná sazba je dnes {marketRate}. Přechod by vás za {period} stál o {moveLossCzk} víc.",
    },
    en: {
      title: "Let a cheap mortgage run",
      action:
        "If your rate works out better than today’s offers, do not refinance, and sign no amendment that ends the fixation early. Put aside the difference from a present-day instalment instead.",
      why: "The bank cannot raise your rate until the fixation ends. Every month of the old rate is your gain, which is why it may offer you “certainty for years ahead” now. Your savings can cut the debt once that is free.",
      say: [
        "I am keeping my {currentRate} until {fixationEnd}. Let’s discuss a new rate only if it starts after that.",
        "I am keeping my current rate until the fixation ends. Let’s discuss a new one only if it starts after that.",
      ],
      objection: "If you refix now, you are protected from further rises.",
      reply:
        "Work out how much more I would pay until the original end date. That is the price of the protection.",
      basis:
        "Calculated from interest and the costs of moving. Nobody knows what rates will be when your fixation ends.",
      when: "Right up to the end of a fixation, if you pay less than banks offer today.",
      inYourCase:
        "You pay {currentRate}, and today’s best comparable rate is {marketRate}. Moving would cost you {moveLossCzk} more over {period}.",
    },
  },
  {
    id: "reprice-mid-fixation",
    evidence: "experience",
    isApplicable: (facts) => isMidFixation(facts) && facts.aimRate !== undefined,
    worth: "rateGapCzk",
    cs: {
      title: "O slevu si řekněte i během fixace",
      action:
        "Fixovali jste draze a trh mezitím zlevnil? Spočítejte si úsporu z přechodu po všech nákladech a navrhněte své bance, ať sazbu sníží dodatkem.",
      why: "Náhrada za předčasné splacení má zákonný strop a ušlé úroky bance většinou nepokryje. Slevit je pro ni lepší než o vás přijít a vy si ušetříte katastr, odhad i nové schvalování.",
      say: [
        "Platím {currentRate} a přechod jinam mi i po poplatcích ušetří {moveSavingCzk}. Raději zůstanu. Snížíte mi sazbu dodatkem na {openRate}?",
        "Platím {currentRate} a dnes se půjčuje za {aimRate}. Chci u vás zůstat. Snížíte mi sazbu dodatkem na {openRate}?",
        "Moje sazba je výrazně nad trhem a zvažuji přechod jinam. Raději ale zůstanu. O kolik mi ji snížíte dodatkem?",
      ],
      objection: "Fixace platí pro obě strany, měnit ji nelze.",
      reply:
        "Dohodou to jde a splatit předčasně smím kdykoli. Kdyby dodatek fixaci prodlužoval, chci to vědět předem.",
      basis:
        "Podle tisku banky někdy vyhoví, nárok na to ale není. Právo splatit úvěr kdykoli dává § 117 zákona č. 257/2016 Sb.",
      when: "Když do konce fixace zbývá víc než rok a platíte znatelně víc, než je dnes běžné.",
      inYourCase: "Sazba {targetRate} místo {currentRate} by za {period} ušetřila {rateGapCzk}.",
    },
    en: {
      title: "Ask for a cut during the fixation",
      action:
        "Did you fix at a high rate, and has the market fallen since? Work out what moving saves after all costs, and propose that your bank lowers the rate by an amendment.",
      why: "The early repayment fee is capped by law and seldom covers the interest that the bank loses. A discount is better for it than losing you, and you are spared the land registry, a valuation and a new approval.",
      say: [
        "I pay {currentRate}, and moving saves me {moveSavingCzk} even after fees. I would rather stay. Will you amend my rate to {openRate}?",
        "I pay {currentRate}, and loans go for {aimRate} today. I want to stay with you. Will you amend my rate to {openRate}?",
        "My rate is well above the market, and I am considering a move. I would rather stay. How far will you lower it by an amendment?",
      ],
      objection: "A fixation binds both sides. It cannot be changed.",
      reply:
        "It can by agreement, and I may repay early at any time. If the amendment extends the fixation, I want to know first.",
      basis:
        "The press reports that banks sometimes agree, but you have no right to it. Section 117 of Act 257/2016 lets you repay at any time.",
      when: "When over a year of the fixation is left and you pay clearly more than is usual today.",
      inYourCase: "A cut from {currentRate} to {targetRate} would save {rateGapCzk} over {period}.",
    },
  },
  {
    id: "repay-at-refixing",
    evidence: "law",
    isApplicable: isRefixing,
    cs: {
      title: "Využijte tři měsíce, kdy je odchod zdarma",
      action:
        "Od oznámení nové sazby máte tři měsíce, kdy smíte bez náhrady splatit část úvěru i celý. Den splacení si nechte potvrdit a slaďte s ním čerpání u nové banky.",
      why: "Silnější pozici mít nebudete. Lhůta se ale počítá od oznámení, ne od konce fixace: přijde-li dopis dřív, může také dřív skončit. Vlastními penězi se navíc můžete dostat do levnějšího pásma.",
      say: [
        "Potvrďte mi prosím písemně, že ke dni {fixationEnd} můžu úvěr nebo jeho část splatit bez poplatku, a do kdy vám to mám oznámit.",
        "Potvrďte mi prosím písemně, od kdy do kdy můžu úvěr nebo jeho část splatit bez poplatku, a jak vám to mám oznámit.",
      ],
      objection: "Zdarma to jde jen přesně v den konce fixace.",
      reply:
        "Zákon mluví o třech měsících od sdělení nové sazby. Který den jste mi ji podle svých záznamů sdělili?",
      basis: "§ 117 odst. 3 zákona č. 257/2016 Sb., ve znění z října 2026.",
      when: "Na konci každé fixace, ať chcete odejít, nebo jen snížit dluh.",
    },
    en: {
      title: "Use the three months when leaving is free",
      action:
        "From the notice of the new rate you have three months to repay part or all of the loan with no fee. Get the repayment day confirmed, and align the new bank’s drawdown with it.",
      why: "Your position will never be stronger. But the period runs from the notice, not from the fixation’s end: if the letter comes early, the period ends early too. Your own money may also take you into a cheaper band.",
      say: [
        "Please confirm in writing that I can repay all or part of the loan on {fixationEnd} with no fee, and by when I must tell you.",
        "Please confirm in writing between which days I can repay all or part of the loan with no fee, and how I should tell you.",
      ],
      objection: "It is only free on the very day that the fixation ends.",
      reply:
        "The law speaks of three months from the notice of the new rate. On which day do your records say that you gave it?",
      basis: "Section 117(3) of Act 257/2016, as worded in October 2026.",
      when: "At the end of every fixation, whether you want to leave or only to cut the debt.",
    },
  },
];
