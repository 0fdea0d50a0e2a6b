import type { LessonSource } from "@/content/learn/types";
import { percentOf } from "@/shared/core/money";

const couponsCzk = 2 * percentOf(200_000, 12);
const recoveredCzk = percentOf(200_000, 5);

export const scams: LessonSource = {
  id: "scams",
  title: { cs: "Podvody a podezřele dobré dluhopisy", en: "Scams and too-good company bonds" },
  summary: {
    cs: "Jak poznat nabídku, ze které se peníze nevrátí.",
    en: "How to recognise an offer that your money will not come back from.",
  },
  cards: [
    {
      kind: "scam",
      title: { cs: "Přišla vám zpráva", en: "You have a new message" },
      text: {
        cs: "Z webu, kde jste nechali své číslo, se ozval neznámý člověk. Označte věty, které by vás měly zastavit. Ne všechny jsou podezřelé.",
        en: "You left your number on a website, and a stranger has got in touch. Mark the sentences that should stop you. Not all of them are suspicious.",
      },
      sender: { cs: "Daniel, investiční specialista", en: "Daniel, investment specialist" },
      lines: [
        {
          text: {
            cs: "Dobrý den, posílám informace o našem programu.",
            en: "Hello, here are the details of our programme.",
          },
          isWarningSign: false,
          explanation: {
            cs: "Zdvořilost nic nedokazuje, jedním ani druhým směrem.",
            en: "Politeness proves nothing either way.",
          },
        },
        {
          text: {
            cs: "Garantujeme 3 % měsíčně bez jakéhokoli rizika.",
            en: "We guarantee 3% a month with no risk at all.",
          },
          isWarningSign: true,
          explanation: {
            cs: "Vysoký a zároveň jistý výnos neexistuje. Kdo by ho uměl, vaše peníze nepotřebuje.",
            en: "No return is both high and certain. Anyone who had one would not need your money.",
          },
        },
        {
          text: {
            cs: "Poslední místa držím jen do dnešního večera.",
            en: "I can hold the last places only until tonight.",
          },
          isWarningSign: true,
          explanation: {
            cs: "Spěch vám má zabránit, abyste se s někým poradili.",
            en: "The rush is there to stop you from asking anyone.",
          },
        },
        {
          text: { cs: "Poplatek za správu činí 1 % ročně.", en: "The management fee is 1% a year." },
          isWarningSign: false,
          explanation: {
            cs: "Běžný údaj, jaký uvádějí i poctivé firmy.",
            en: "An ordinary detail that honest firms state too.",
          },
        },
        {
          text: {
            cs: "Nainstalujte si vzdálený přístup, vše nastavím za vás.",
            en: "Install this remote access app and I will set it all up.",
          },
          isWarningSign: true,
          explanation: {
            cs: "Pustili byste ho do svého bankovnictví, kde si na vás může vzít i úvěr.",
            en: "You would be letting him into your online banking, where he could even borrow in your name.",
          },
        },
        {
          text: {
            cs: "Kdyby volala banka, řekněte, že platíte příbuznému.",
            en: "If your bank calls, say that you are paying a relative.",
          },
          isWarningSign: true,
          explanation: {
            cs: "Poctivá firma po vás nikdy nechce, abyste lhali.",
            en: "An honest firm never asks you to lie.",
          },
        },
      ],
    },
    {
      kind: "situation",
      icon: "phone-in-talk",
      title: { cs: "Tak milý pan makléř", en: "Such a nice broker" },
      text: {
        cs: "Paní Marie, bývalá účetní, viděla na internetu video, ve kterém známý moderátor doporučoval investici do energetiky. Zkusila šest tisíc. Pak jí každý týden volal příjemný makléř, ptal se na vnoučata a na obrazovce jí ukazoval, jak účet roste. Postupně poslala 380 000 Kč.\n\nKdyž chtěla vybrat, měla nejdřív zaplatit daň a potom ještě pojistku. Video bylo vyrobené počítačem, graf vymyšlený a žádná investice nikdy neexistovala. Marie není hloupá. Stála proti lidem, kteří tohle dělají osm hodin denně.",
        en: "Marie, a retired accountant, saw an online video in which a well-known presenter recommended an energy investment. She tried six thousand koruna. After that a pleasant broker rang every week, asked after her grandchildren and showed her on screen how the account was growing. Bit by bit she sent 380,000 CZK.\n\nWhen she asked to withdraw, she had to pay a tax first, and then an insurance fee. The video was computer-generated, the chart was invented, and there had never been any investment. Marie is no fool. She was up against people who do this eight hours a day.",
      },
    },
    {
      kind: "idea",
      title: { cs: "Legální, a přesto nebezpečné", en: "Legal, and still dangerous" },
      text: {
        cs: "O úspory se dá přijít i bez zločinu. [Firemní dluhopis](corporate-bond) může vydat i loni založená společnost bez majetku. Když vám v reklamě nabízí dvanáct procent, zeptejte se, proč si nepůjčí levněji v bance. Častá odpověď zní, že banka viděla její účetnictví.\n\nAni řádně placené úroky nic nedokazují. Mohou pocházet z peněz dalších investorů, a to už je [Ponziho schéma](ponzi-scheme). Podívejte se, zda firma zveřejňuje účetní závěrky v obchodním rejstříku, z čeho chce dluh splatit a jakou provizi bere prodejce.",
        en: "You can lose your savings without any crime. A [company bond](corporate-bond) can be issued even by a firm set up last year with no assets. When an advert offers you twelve per cent, ask why the firm does not borrow more cheaply from a bank. Often the answer is that the bank has seen its books.\n\nInterest paid on time proves nothing either. It may come from newer investors’ money, and that is a [Ponzi scheme](ponzi-scheme). Check whether the firm files accounts in the commercial register, how it means to repay, and what commission the seller gets.",
      },
      keyPoint: {
        cs: "Vysoký úrok není dárek. Je to cena za riziko, že peníze neuvidíte.",
        en: "High interest is not a gift. It is the price of the risk that you never see the money again.",
      },
    },
    {
      kind: "example",
      title: { cs: "Dva hezké roky", en: "Two good years" },
      text: {
        cs: "Půjčíte firmě 200 000 Kč na 12 % ročně. Dvakrát zaplatí úrok a třetí rok skončí v [insolvenci](insolvency), ze které věřitelé dostanou dvacetinu.",
        en: "You lend a company 200,000 CZK at 12% a year. It pays the interest twice, then goes into [insolvency](insolvency), from which creditors recover a twentieth.",
      },
      rows: [
        { label: { cs: "Půjčili jste", en: "You lent" }, value: -200_000 },
        { label: { cs: "Úroky před zdaněním", en: "Interest before tax" }, value: couponsCzk },
        { label: { cs: "Z insolvence", en: "From the insolvency" }, value: recoveredCzk },
        { label: { cs: "Výsledek", en: "Result" }, value: couponsCzk + recoveredCzk - 200_000 },
      ],
      conclusion: {
        cs: "Získat můžete nanejvýš úrok, ztratit všechno. [Pojištění vkladů](deposit-insurance) se na dluhopisy nevztahuje.",
        en: "The most that you can gain is the interest, and you can lose everything. [Deposit insurance](deposit-insurance) does not cover bonds.",
      },
    },
    {
      kind: "mistake",
      title: { cs: "Razítko, které neručí", en: "A stamp that guarantees nothing" },
      quote: {
        cs: "Prospekt schválila ČNB, takže je firma prověřená.",
        en: "The central bank approved the prospectus, so the firm has been vetted.",
      },
      text: {
        cs: "ČNB u [prospektu](prospectus) kontroluje, zda obsahuje předepsané údaje a je srozumitelný. Neposuzuje, jestli firma dokáže dluh splatit. Schválit může i dokument, ve kterém černé na bílém stojí, že společnost nemá žádné příjmy. Čtěte proto hlavně kapitolu o rizicích. Menší emise navíc prospekt mít vůbec nemusejí.",
        en: "The Czech National Bank checks that a [prospectus](prospectus) contains the required information and can be understood. It does not judge whether the firm can repay. It may approve a document which says in black and white that the company has no income. So read the chapter on risks above all. Smaller issues need no prospectus at all.",
      },
    },
    {
      kind: "picture",
      title: { cs: "Když už peníze odešly", en: "If the money has already gone" },
      text: {
        cs: "Nestyďte se a jednejte hned, rozhodují hodiny. Počítejte také s druhým kolem. Za pár týdnů se může ozvat údajný právník nebo úředník, který vaše peníze našel a za poplatek je vrátí. Tento [podvod s vracením peněz](recovery-scam) mívají na svědomí stejní lidé.",
        en: "Do not be ashamed, and act at once, because hours count. Expect a second round too. In a few weeks a supposed lawyer or official may call to say that your money has been found and can be returned for a fee. This [recovery scam](recovery-scam) is often run by the same people.",
      },
      visual: {
        kind: "timeline",
        items: [
          {
            icon: "block",
            tone: "error",
            label: { cs: "Nic dalšího neplaťte", en: "Pay nothing more" },
            detail: { cs: "Žádnou daň ani poplatek za výběr.", en: "No tax, and no fee to withdraw." },
          },
          {
            icon: "account-balance",
            label: { cs: "Volejte své bance", en: "Call your bank" },
            detail: {
              cs: "Na číslo z karty. Ať zastaví platby a přístupy.",
              en: "Use the number on your card. Have payments and logins blocked.",
            },
          },
          {
            icon: "local-police",
            label: { cs: "Oznamte to policii", en: "Tell the police" },
            detail: {
              cs: "Uschovejte zprávy, čísla účtů a výpisy.",
              en: "Keep the messages, account numbers and statements.",
            },
          },
        ],
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Zaručený vysoký výnos, spěch nebo tajnosti: stačí jedno a zavěste.",
          en: "A guaranteed high return, a rush or secrecy: any one is enough to hang up.",
        },
        {
          cs: "Firmu si ověřte u ČNB a zavolejte jí na číslo, které si najdete sami.",
          en: "Check the firm with the Czech National Bank, and ring a number you found yourself.",
        },
        {
          cs: "Jedné firmě nikdy nepůjčujte částku, jejíž ztráta by vám změnila život.",
          en: "Never lend one company a sum whose loss would change your life.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "verify-caller",
      kind: "choice",
      prompt: {
        cs: "Volající se představí jménem firmy, kterou v seznamu ČNB opravdu najdete. Co uděláte?",
        en: "A caller gives the name of a firm that really is in the central bank’s list. What do you do?",
      },
      options: [
        {
          text: { cs: "Pošlu na zkoušku malou částku", en: "Send a small amount as a test" },
          explanation: {
            cs: "Malý vklad vám klidně vrátí i se ziskem, aby získali ten velký.",
            en: "They will gladly return a small deposit with a profit to win the big one.",
          },
        },
        {
          text: { cs: "Zavolám na její oficiální číslo", en: "Ring the firm’s official number" },
          isCorrect: true,
          explanation: {
            cs: "Podvodníci si jména skutečných firem půjčují. Ověřit musíte i to, s kým mluvíte.",
            en: "Fraudsters borrow the names of real firms. You must also check who is speaking.",
          },
        },
        {
          text: { cs: "Nechám si e-mailem poslat licenci", en: "Ask for the licence to be e-mailed" },
          explanation: {
            cs: "Dokument se dá zfalšovat nebo stáhnout za pár minut.",
            en: "A document can be forged or downloaded in minutes.",
          },
        },
      ],
    },
    {
      id: "ten-bonds",
      kind: "estimate",
      prompt: {
        cs: "Deseti firmám půjčíte na rok po 10 000 Kč s úrokem 10 %. Dvě nevrátí vůbec nic. Kolik dostanete celkem zpět?",
        en: "You lend ten firms 10,000 CZK each for a year at 10%. Two pay nothing at all. How much comes back in total?",
      },
      unit: "czk",
      min: 70_000,
      max: 120_000,
      step: 1_000,
      answer: 8 * (10_000 + percentOf(10_000, 10)),
      tolerance: 3_000,
      explanation: {
        cs: "Osm firem vrátí po 11 000 Kč. Ani jejich vysoký úrok dva krachy nezaplatí.",
        en: "Eight firms return 11,000 CZK each. Even their high interest does not pay for two failures.",
      },
    },
    {
      id: "real-evidence",
      kind: "sort",
      prompt: {
        cs: "Co vypovídá o tom, zda firma dluhopis splatí?",
        en: "What tells you whether a firm will repay its bond?",
      },
      groups: [
        { cs: "Něco to říká", en: "It tells you something" },
        { cs: "Nic to nedokazuje", en: "It proves nothing" },
      ],
      items: [
        {
          text: { cs: "Sousedovi zatím chodí úroky", en: "A neighbour’s interest has arrived so far" },
          groupIndex: 1,
          explanation: {
            cs: "Mohou být placené z vkladů nových investorů.",
            en: "It may be paid out of new investors’ deposits.",
          },
        },
        {
          text: { cs: "Auditované zisky za řadu let", en: "Years of audited profits" },
          groupIndex: 0,
          explanation: {
            cs: "Záruka to není, ale vidíte, z čeho může splácet.",
            en: "No guarantee, but you can see what it would repay from.",
          },
        },
        {
          text: { cs: "Nápis „schváleno ČNB“ v reklamě", en: "“Approved by the central bank” in the advert" },
          groupIndex: 1,
          explanation: {
            cs: "Schvaluje se úplnost prospektu, ne zdraví firmy.",
            en: "What is approved is the prospectus’s completeness, not the firm’s health.",
          },
        },
        {
          text: { cs: "Nízké dluhy v poměru k majetku", en: "Low debts compared with its assets" },
          groupIndex: 0,
          explanation: {
            cs: "Firma má polštář pro horší časy.",
            en: "The firm has a cushion for bad times.",
          },
        },
      ],
    },
    {
      id: "withdrawal-fee",
      kind: "choice",
      prompt: {
        cs: "Platforma ukazuje váš zisk 150 000 Kč, ale před výběrem chce poslat 20 000 Kč na daň. Co teď?",
        en: "A platform shows you a profit of 150,000 CZK, but wants 20,000 CZK for tax before it pays out. What now?",
      },
      options: [
        {
          text: { cs: "Zaplatím, pořád budu v plusu", en: "Pay, since I will still be ahead" },
          explanation: {
            cs: "Zisk je jen číslo na jejich stránce. Po dani přijde další poplatek.",
            en: "The profit is only a number on their site. Another fee will follow the tax.",
          },
        },
        {
          text: { cs: "Ať si daň strhnou ze zisku", en: "Ask them to take it from the profit" },
          explanation: {
            cs: "Najdou výmluvu, protože žádný zisk neexistuje. Vy zatím ztrácíte čas, kdy banka ještě může zasáhnout.",
            en: "They will find an excuse, because there is no profit. Meanwhile you lose time in which your bank could still act.",
          },
        },
        {
          text: { cs: "Neplatím a volám své bance", en: "Refuse, and call my bank" },
          isCorrect: true,
          explanation: {
            cs: "Daň z prodeje se platí finančnímu úřadu, nikdy předem platformě.",
            en: "Tax on a sale goes to the tax office, never to a platform in advance.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Probrat nabídku s poradcem", en: "Talk an offer over with an adviser" },
    text: {
      cs: "Leží vám něco podobného ve schránce? Druhý pár očí se hodí dřív, než zaplatíte.",
      en: "Is something like this in your inbox? A second pair of eyes helps most before you pay.",
    },
    href: "/consultations/new?topic=invest",
  },
};
