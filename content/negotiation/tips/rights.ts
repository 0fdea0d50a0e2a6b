import { isExistingLoan, isMidFixation, isNegotiating, isNewLoan } from "@/content/negotiation/conditions";
import type { TipDefinition } from "@/shared/negotiation/tips";

export const rightsTips: TipDefinition[] = [
  {
    id: "standard-sheet",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Chtějte evropský informační přehled",
      action:
        "Místo reklamní kalkulace si řekněte o Evropský standardizovaný informační přehled, zkráceně ESIP. Přečtěte si v něm RPSN, další povinnosti a podmínky předčasného splacení.",
      why: "Všechny banky ho vyplňují ve stejném pořadí, takže jdou položit vedle sebe. RPSN zahrnuje i poplatky a služby, bez kterých nabízenou sazbu nedostanete. Velký odstup od sazby prozradí drahý přívažek.",
      say: [
        "Prosím o formulář ESIP k této nabídce. Je v RPSN započítané všechno, co musím mít, aby mi tato sazba platila?",
      ],
      objection: "Ten dostanete spolu se smlouvou při podpisu.",
      reply:
        "Má mi sloužit k porovnání, takže ho potřebuji s předstihem. Které údaje vám k němu ode mě chybějí?",
      basis: "Přehled je před podpisem povinný podle § 95 a 99 a přílohy č. 4 zákona č. 257/2016 Sb.",
      when: "U každé nabídky nové smlouvy, o které vážně uvažujete.",
    },
    en: {
      title: "Ask for the European information sheet",
      action:
        "Instead of a sales calculation, ask for the European Standardised Information Sheet, ESIP in Czech. Read its APR, the additional obligations and the terms of early repayment.",
      why: "Every bank fills it in the same order, so you can lay them side by side. The APR includes the fees and services that the offered rate depends on. A wide gap from the rate gives away a costly add-on.",
      say: [
        "Please give me the ESIP sheet for this offer. Does the APR include everything that I need in order to keep this rate?",
      ],
      objection: "You will get that with the contract when you sign.",
      reply: "It is meant for comparing, so I need it in advance. Which details do you still need from me?",
      basis: "The sheet is compulsory before signing under sections 95 and 99 and annex 4 of Act 257/2016.",
      when: "For every offer of a new contract that you are seriously considering.",
    },
  },
  {
    id: "reflection-period",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Na rozmyšlenou máte 14 dní",
      action:
        "Nikdy nepodepisujte v den, kdy smlouvu poprvé vidíte. Vezměte si návrh domů, porovnejte ho s tím, co bylo slíbeno, a ukažte ho bance, která skončila druhá.",
      why: "Předložený návrh smlouvy nesmí banka 14 dní změnit ani odvolat, ledaže zjistí něco nového o vaší schopnosti splácet. Po podpisu už naopak zákonné právo odstoupit u úvěru na bydlení nemáte.",
      say: [
        "Připravte mi prosím návrh smlouvy s těmito podmínkami. Využiji zákonných čtrnáct dní na rozmyšlenou a ozvu se vám.",
      ],
      objection: "Tahle sazba ale platí jen do zítřka.",
      reply: "Pak mi návrh předložte ještě dnes. Tím ji máme na čtrnáct dní jistou.",
      basis:
        "§ 111 a 118 zákona č. 257/2016 Sb. Lhůta běží od návrhu smluvních podmínek, orientační kalkulace ji nespouští.",
      when: "Před podpisem nové úvěrové smlouvy, zvlášť když na vás někdo spěchá.",
    },
    en: {
      title: "You have 14 days to think",
      action:
        "Never sign on the day that you first see the contract. Take the draft home, compare it with what was promised, and show it to the bank that came second.",
      why: "For 14 days the bank may not change or withdraw its draft, unless it learns something new about your ability to pay. After signing, by contrast, a housing loan gives you no statutory right to withdraw.",
      say: [
        "Please prepare a draft contract on these terms. I will use the statutory fourteen days to think, and get back to you.",
      ],
      objection: "But this rate is only valid until tomorrow.",
      reply: "Then give me the draft today. That secures it for fourteen days.",
      basis:
        "Sections 111 and 118 of Act 257/2016. The period runs from the draft contract terms; a rough calculation does not start it.",
      when: "Before signing a new loan contract, above all when someone is rushing you.",
    },
  },
  {
    id: "yearly-quarter",
    evidence: "law",
    isApplicable: isExistingLoan,
    cs: {
      title: "Čtvrtinu úvěru splatíte každý rok zdarma",
      action:
        "Zapište si výročí podpisu smlouvy. Během měsíce před ním smíte bez náhrady splatit až 25 % celkové výše úvěru. Předem řekněte, zda chcete nižší splátku, nebo kratší splatnost.",
      why: "Čtvrtina se počítá ze sjednané částky, ne ze zůstatku. Splácet dřív se ale vyplatí jen tehdy, když hypotéka stojí víc, než vám po zdanění nese spoření, a když vám zůstane rezerva.",
      say: [
        "V měsíci před výročím smlouvy chci poslat mimořádnou splátku bez poplatku. Potvrďte mi prosím přesné dny, nejvyšší částku a číslo účtu.",
      ],
      objection: "Mimořádná splátka během fixace je zpoplatněná.",
      reply: "Do čtvrtiny celkové výše úvěru v tomto měsíci ne. Účtovat smíte jen z toho, co ji přesáhne.",
      basis:
        "§ 117 odst. 3 zákona č. 257/2016 Sb. Smlouvy uzavřené před prosincem 2016 mají toto právo od své následující fixace.",
      when: "Jednou ročně u každé běžící hypotéky, máte-li volné peníze.",
    },
    en: {
      title: "A quarter can be repaid free each year",
      action:
        "Note the anniversary of your contract. In the month before it you may repay up to 25% of the total loan with no fee. Say beforehand whether you want a lower instalment or a shorter term.",
      why: "The quarter is counted from the agreed amount, not from the balance. Repaying early only pays, though, if the mortgage costs more than your savings earn after tax, and if you keep a reserve.",
      say: [
        "In the month before the contract’s anniversary I want to make a free extra payment. Please confirm the exact days, the highest amount and the account number.",
      ],
      objection: "An extra payment during the fixation carries a fee.",
      reply: "Not in that month, up to a quarter of the total loan. You may only charge for what exceeds it.",
      basis:
        "Section 117(3) of Act 257/2016. Contracts made before December 2016 have this right from their next fixation.",
      when: "Once a year on any running mortgage, if you have money to spare.",
    },
  },
  {
    id: "repayment-fee-cap",
    evidence: "law",
    isApplicable: isMidFixation,
    cs: {
      title: "Poplatek za odchod má strop",
      action:
        "Nenechte se odradit slovem „sankce“. Zjistěte, kdy začala vaše současná fixace, a chtějte náhradu nákladů vyčíslit písemně i s postupem výpočtu.",
      why: "U fixací od září 2024 smí banka chtít nejvýše 0,25 % splácené částky za každý započatý rok do konce fixace, celkem nejvýše 1 %, a jen pokud jí vznikla ztráta. U starších pouze účelné náklady, v praxi asi do tisíce korun.",
      say: [
        "Podle mého výpočtu smí náhrada činit nejvýše {feeCapCzk}. Pokud vám vychází víc, ukažte mi prosím výpočet.",
        "Moje fixace začala před zářím 2024, takže smíte účtovat jen účelně vynaložené náklady. Ty bývají do {usualFeeCzk}. Pokud vám vychází víc, rozepište mi je prosím.",
        "Kolik přesně činí náhrada za předčasné splacení a podle kterého znění zákona ji počítáte? Prosím o výpočet písemně.",
      ],
      objection: "Museli bychom vám doúčtovat úroky do konce fixace.",
      reply: "Na všechny ušlé úroky vám zákon nárok nedává. Pošlete mi prosím své stanovisko písemně.",
      basis:
        "§ 117 a 117a zákona č. 257/2016 Sb. a přechodné ustanovení zákona č. 462/2023 Sb. Praxe u starších fixací vychází z výkladu ČNB.",
      when: "Když zvažujete odchod nebo velkou splátku uprostřed fixace.",
      inYourCase: "Za splacení dnes zaplatíte nejvýše {feeCapCzk}. Přesnou částku zná jen vaše banka.",
    },
    en: {
      title: "The fee for leaving has a cap",
      action:
        "Do not be put off by the word “penalty”. Find out when your current fixation began, and ask for the fee in writing, with the calculation.",
      why: "For fixations since September 2024 a bank may ask at most 0.25% of the sum for each started year left, 1% in all, and only as far as it has a loss. For older ones it gets justified costs only, in practice up to about a thousand koruna.",
      say: [
        "By my calculation the fee can be at most {feeCapCzk}. If you arrive at more, please show me how.",
        "My fixation began before September 2024, so you may charge only your justified costs. They are usually up to {usualFeeCzk}. If you arrive at more, please itemise them.",
        "What exactly is the early repayment fee, and under which wording of the law do you calculate it? Please put the calculation in writing.",
      ],
      objection: "We would have to charge you the interest to the end of the fixation.",
      reply:
        "The law does not entitle you to all the lost interest. Please send me your position in writing.",
      basis:
        "Sections 117 and 117a of Act 257/2016, and the transitional rule of Act 462/2023. Practice for older fixations follows the Czech National Bank’s reading.",
      when: "When you consider leaving, or a large payment, in the middle of a fixation.",
      inYourCase: "Repaying today costs you at most {feeCapCzk}. Only your bank knows the exact amount.",
    },
  },
  {
    id: "life-events",
    evidence: "law",
    isApplicable: isMidFixation,
    cs: {
      title: "Při prodeji nebo neštěstí se neplatí",
      action:
        "Splácíte-li kvůli prodeji, vypořádání společného jmění, úmrtí, dlouhé nemoci nebo invaliditě, napište důvod přímo do žádosti a doložte ho.",
      why: "Banka váš důvod sama nezná a spočítá běžnou náhradu. Prodej a vypořádání jsou zdarma po dvou letech od podpisu smlouvy. Nemoc, invalidita či úmrtí tehdy, když výrazně sníží schopnost splácet.",
      say: [
        "Úvěr splácím z důvodu, u kterého zákon náhradu nákladů vylučuje. Tady jsou doklady. Potvrďte mi prosím, že splacení bude bez poplatku.",
      ],
      objection: "Poplatek nám systém počítá automaticky.",
      reply: "Pak ho prosím opravte ručně. Jinak to berte jako reklamaci a odpovězte mi písemně.",
      basis:
        "§ 117 odst. 3 zákona č. 257/2016 Sb. U fixací započatých před zářím 2024 není prodej zdarma, náhrada má však strop 1 % a 50 000 Kč.",
      when: "Když vás k předčasnému splacení vede změna v životě, nikoli lepší sazba.",
    },
    en: {
      title: "No fee after a sale or a misfortune",
      action:
        "If you repay because of a sale, a settlement of marital property, a death, a long illness or disability, state the reason in your request and document it.",
      why: "The bank does not know your reason and will calculate the usual fee. A sale or settlement is free two years after signing. Illness, disability or death counts when it sharply reduces the ability to pay.",
      say: [
        "I am repaying for a reason for which the law rules out a fee. Here are the documents. Please confirm that the repayment will be free.",
      ],
      objection: "Our system calculates the fee automatically.",
      reply: "Then please correct it by hand. Otherwise treat this as a complaint and answer me in writing.",
      basis:
        "Section 117(3) of Act 257/2016. For fixations begun before September 2024 a sale is not free, but the fee is capped at 1% and 50,000 CZK.",
      when: "When a change in your life, not a better rate, leads you to repay early.",
    },
  },
  {
    id: "broker-commission",
    evidence: "law",
    isApplicable: isNegotiating,
    cs: {
      title: "Zeptejte se poradce na provizi",
      action:
        "Jednáte-li přes zprostředkovatele, chtějte vědět, se kterými bankami spolupracuje a kolik mu která zaplatí. Platí to i pro poradce Opory.",
      why: "Dobrý poradce ušetří čas a ví, kde se právě slevuje. Platí ho ale zpravidla banka, a to za novou smlouvu. Rada, abyste zůstali tam, kde jste, mu nemusí vynést nic.",
      say: [
        "Které banky jste pro mě oslovili a které ne? A jakou provizi byste od každé z nich za můj úvěr dostali?",
      ],
      objection: "Vás to nic nestojí, platí mě banka.",
      reply: "Právě proto se ptám. Pošlete mi prosím přehled provizí spolu se srovnáním nabídek.",
      basis:
        "Zprostředkovatel musí odměnu sdělit a na požádání uvést provize od jednotlivých bank (§ 93 zákona č. 257/2016 Sb.). Nesmí ji brát od vás i od banky zároveň.",
      when: "Dřív, než dáte na doporučení kteréhokoli zprostředkovatele.",
    },
    en: {
      title: "Ask the broker about commission",
      action:
        "If you go through a broker, ask which banks they work with and what each one pays them. That goes for Opora’s advisers too.",
      why: "A good broker saves time and knows who is discounting right now. But the bank usually pays them, and it pays for a new contract. Advising you to stay where you are may earn them nothing.",
      say: [
        "Which banks did you approach for me, and which not? And what commission would each of them pay you for my loan?",
      ],
      objection: "It costs you nothing. The bank pays me.",
      reply:
        "That is exactly why I ask. Please send me the commissions together with the comparison of offers.",
      basis:
        "A broker must disclose their pay, and on request each bank’s commission (section 93 of Act 257/2016). They may not be paid by both you and the bank.",
      when: "Before you follow any broker’s recommendation.",
    },
  },
  {
    id: "refusal-reason",
    evidence: "law",
    isApplicable: (facts) => isNegotiating(facts) && (isNewLoan(facts) || facts.isIncomeTight),
    cs: {
      title: "Po zamítnutí zjistěte proč",
      action:
        "Když banka žádost zamítne, nepodávejte hned další. Zeptejte se, zda rozhodl registr nebo automatické hodnocení, vyžádejte si výpis a případnou chybu nechte opravit.",
      why: "Stejný záznam by vás zastavil i jinde. Pokud ale vadil druh příjmu nebo nemovitost, může jiná banka rozhodnout opačně, protože každá počítá po svém. Jedno zamítnutí není důvod vzít drahou půjčku.",
      say: [
        "Bylo důvodem zamítnutí automatické hodnocení, nebo záznam v databázi? Sdělte mi prosím výsledek a o kterou databázi šlo.",
      ],
      objection: "Důvody zamítnutí klientům nesdělujeme.",
      reply:
        "Na vaši metodiku se neptám. Výsledek a použitou databázi mi ale v těchto případech sdělit musíte.",
      basis: "§ 89 zákona č. 257/2016 Sb., ve znění z května 2024. Jiné důvody banka vysvětlovat nemusí.",
      when: "Když vám banka po posouzení příjmů a dluhů odmítne půjčit.",
    },
    en: {
      title: "After a refusal, find out why",
      action:
        "If a bank turns you down, do not apply elsewhere at once. Ask whether a register or automatic scoring decided, order your report, and have any mistake corrected.",
      why: "The same record would stop you at the next bank. But if the trouble was your type of income or the property, another bank may decide differently. One refusal is no reason to take an expensive loan.",
      say: [
        "Was I refused because of automatic scoring or a database record? Please tell me the result and which database it was.",
      ],
      objection: "We do not tell clients the reasons for a refusal.",
      reply:
        "I am not asking for your method. But in these cases you must tell me the result and the database that you used.",
      basis:
        "Section 89 of Act 257/2016, as worded in May 2024. The bank does not have to explain other reasons.",
      when: "When a bank refuses to lend after assessing your income and debts.",
    },
  },
];
