import { TOOL_REFERENCE } from "@/content/learn/figures";
import type { LessonSource } from "@/content/learn/types";
import { ASSUMED_CZK_PER_EUR, calculateCompensation } from "@/shared/learn/tools";

const { limits } = TOOL_REFERENCE;
const insuredCzk = calculateCompensation("bank", 3_100_000, limits);

export const investorProtection: LessonSource = {
  id: "investor-protection",
  title: { cs: "Co vaše peníze chrání a co ne", en: "What protects your money, and what does not" },
  summary: {
    cs: "Krach banky, krach obchodníka a pokles trhu jsou tři různé věci.",
    en: "A failed bank, a failed broker and a falling market are three different things.",
  },
  values: { euroRateCzk: ASSUMED_CZK_PER_EUR },
  cards: [
    {
      kind: "situation",
      icon: "soup-kitchen",
      title: { cs: "Tátova otázka", en: "Dad’s question" },
      text: {
        cs: "Když se Zuzana u nedělního oběda zmíní, že začala investovat přes aplikaci, táta odloží lžíci. V devadesátých letech měl úspory v záložně, která zkrachovala, a dodnes si pamatuje frontu před zamčenými dveřmi. „A co když ta tvoje aplikace jednou prostě zmizí?“\n\nZuzana chce říct, že je to určitě nějak pojištěné. Pak si uvědomí, že vlastně neví jak, u koho ani proti čemu. Táta se ptá správně.",
        en: "When Zuzana mentions over Sunday lunch that she has started investing through an app, her father puts down his spoon. In the nineties his savings were in a credit union that collapsed, and he still remembers the queue outside its locked doors. “And what if this app of yours just vanishes one day?”\n\nZuzana is about to say that it must be insured somehow. Then she realises she does not know how, by whom or against what. Her father is asking the right question.",
      },
    },
    {
      kind: "idea",
      title: { cs: "V bance vás chrání pojištění", en: "At a bank, insurance protects you" },
      text: {
        cs: "Peníze na běžném, spořicím i termínovaném účtu jste bance vlastně půjčili. Kdyby padla, nastoupí [pojištění vkladů](deposit-insurance). Vrátí vám je i s úroky až do **{@depositInsuranceEur} eur** a výplata začne do {@depositPayoutWorkingDays} pracovních dnů. Dnes to platí také pro stavební spořitelny a družstevní záložny.\n\nNic nesjednáváte, pojištění vzniká ze zákona. Krátce po prodeji bydlení nebo po dědictví může být limit vyšší.",
        en: "Money in a current, savings or term account is really a loan from you to the bank. If the bank fails, [deposit insurance](deposit-insurance) steps in. It repays you with interest, up to **{@depositInsuranceEur} euros**, and payouts begin within {@depositPayoutWorkingDays} working days. Today that also goes for building societies and credit unions.\n\nThere is nothing to arrange, because the cover comes from the law. For a short time after a home sale or an inheritance, the limit can be higher.",
      },
      keyPoint: {
        cs: "Limit platí na osobu a banku, ne na účet.",
        en: "The limit is per person and per bank, not per account.",
      },
    },
    {
      kind: "example",
      title: { cs: "Dva účty, jeden limit", en: "Two accounts, one limit" },
      text: {
        cs: "Zuzanina teta má v jedné bance 1 900 000 Kč na spořicím účtu a 1 200 000 Kč na termínovaném. Pro jednoduchost počítejme euro za {euroRateCzk}.",
        en: "Zuzana’s aunt has 1,900,000 CZK in a savings account and 1,200,000 CZK in a term deposit, both at one bank. To keep it simple, take a euro as {euroRateCzk}.",
      },
      rows: [
        { label: { cs: "V bance celkem", en: "Total at the bank" }, value: 3_100_000 },
        { label: { cs: "Pojištěno", en: "Insured" }, value: insuredCzk },
        { label: { cs: "Bez ochrany", en: "Unprotected" }, value: 3_100_000 - insuredCzk },
      ],
      conclusion: {
        cs: "Stačí jeden z vkladů přesunout do jiné banky a pojištěno je všechno. Pozor jen na dvě značky, které patří pod jednu bankovní licenci.",
        en: "Moving one of the deposits to another bank would insure it all. Just watch out for two brands that share one banking licence.",
      },
      sourceIds: ["bankingAct"],
    },
    {
      kind: "picture",
      title: { cs: "U investic vás chrání vlastnictví", en: "With investments, ownership protects you" },
      text: {
        cs: "Zuzaniny podíly nepatří aplikaci, ale jí. [Obchodník s cennými papíry](broker) je musí vést odděleně od svého majetku, takže se při jeho krachu vydají zákazníkům. Může to ovšem trvat měsíce. Majetek samotného fondu navíc hlídá [depozitář](depositary).\n\nTeprve kdyby majetek chyběl, třeba kvůli zpronevěře, platí [garanční fond](guarantee-fund). Nahradí {@investorGuaranteePercent} chybějící hodnoty, nejvýše {@investorGuaranteeEur} eur. U zahraničního obchodníka platí systém jeho domovské země, s vlastními limity a v cizím jazyce.",
        en: "Zuzana’s units belong to her, not to the app. A [broker](broker) must keep them apart from its own assets, so if it fails they are handed over to its clients. That can take months, however. A fund’s own assets are also watched over by a [depositary](depositary).\n\nOnly if assets are missing, through embezzlement for example, does the [guarantee fund](guarantee-fund) pay. It makes good {@investorGuaranteePercent} of what is missing, up to {@investorGuaranteeEur} euros. A foreign broker comes under its home country’s scheme, with its own limits and in its own language.",
      },
      visual: {
        kind: "pyramid",
        items: [
          {
            label: { cs: "Oddělený majetek", en: "Separate assets" },
            detail: { cs: "Hlavní ochrana, bez limitu", en: "The main protection, with no limit" },
          },
          {
            label: { cs: "Dohled", en: "Supervision" },
            detail: { cs: "Licence a kontroly ČNB", en: "Licensing and central bank checks" },
          },
          {
            label: { cs: "Garanční fond", en: "Guarantee fund" },
            detail: {
              cs: "Poslední záchrana, když majetek chybí",
              en: "The last resort when assets are missing",
            },
          },
        ],
      },
      sourceIds: ["fundAct"],
    },
    {
      kind: "guess",
      title: { cs: "A když spadne trh?", en: "And if the market falls?" },
      text: {
        cs: "Zuzanin fond ztratí během krize třetinu hodnoty. Obchodník má licenci, funguje dál a do garančního fondu řádně přispívá. Kolik ze ztráty dostane Zuzana zpět?",
        en: "Zuzana’s fund loses a third of its value in a crisis. Her broker is licensed, stays in business and pays its dues to the guarantee fund. How much of the loss does she get back?",
      },
      options: [
        {
          text: { cs: "Všechno do limitu", en: "All of it, up to the limit" },
          explanation: {
            cs: "Tak funguje pojištění vkladů. Fond ale vkladem není, ani když ho koupíte v bance.",
            en: "That is how deposit insurance works. A fund is not a deposit, even if you buy it at a bank.",
          },
        },
        {
          text: { cs: "Devět desetin", en: "Nine tenths" },
          explanation: {
            cs: "Náhrada se týká majetku, který zmizel. Její podíly jsou všechny na místě.",
            en: "Compensation is for assets that have disappeared. All her units are still there.",
          },
        },
        {
          text: { cs: "Vůbec nic", en: "Nothing at all" },
          isCorrect: true,
          explanation: {
            cs: "Pokles cen nese vždy investor. Právě za toto riziko může čekat vyšší výnos.",
            en: "Falling prices are always the investor’s to bear. That risk is the reason to expect a higher return.",
          },
        },
      ],
    },
    {
      kind: "tool",
      toolId: "protection",
      title: { cs: "Stejné peníze na třech místech", en: "The same money in three places" },
      text: {
        cs: "Přepínejte, kde vaše úspory leží, a zvyšujte částku, dokud se neobjeví červená.\n\nU obchodníka vidíte nejhorší případ, kdy by váš majetek opravdu zmizel. I proto si jednou ročně stáhněte výpis, kterým doložíte, co vám patří.",
        en: "Switch where your savings are held, and raise the amount until red appears.\n\nFor a broker you are seeing the worst case, in which your assets really have gone. That is a good reason to download a statement once a year as proof of what you own.",
      },
      sourceIds: ["bankingAct", "capitalMarketAct"],
    },
    {
      kind: "mistake",
      title: { cs: "Pevný úrok ještě není vklad", en: "Fixed interest does not make a deposit" },
      quote: {
        cs: "Má to pevný úrok a smlouvu, takže je to pojištěné jako v bance.",
        en: "It has fixed interest and a contract, so it’s insured like a bank account.",
      },
      text: {
        cs: "Když nezaplatí firma, od které máte [dluhopis](corporate-bond), žádný fond vám nic nevrátí. Totéž platí pro půjčky přes internetové platformy, kryptoměny nebo zlato uložené u prodejce. Než peníze odešlete, najděte si firmu v seznamu na webu [ČNB](cnb) a podívejte se, na co přesně má povolení. Pouhý zápis do seznamu ještě nemusí znamenat dohled.",
        en: "If the company behind your [bond](corporate-bond) does not pay, no fund will repay you. The same goes for loans through online platforms, crypto, and gold stored with its seller. Before you send money, find the firm in the lists on the [Czech National Bank’s](cnb) website and see exactly what it is licensed to do. Merely being listed does not always mean being supervised.",
      },
    },
    {
      kind: "takeaways",
      points: [
        {
          cs: "Vklady jsou pojištěné do {@depositInsuranceEur} eur na osobu v každé bance.",
          en: "Deposits are insured up to {@depositInsuranceEur} euros per person at each bank.",
        },
        {
          cs: "Cenné papíry zůstávají vaše, i když obchodník zkrachuje.",
          en: "Your securities remain yours even if the broker fails.",
        },
        {
          cs: "Pokles trhu ani nesplacený dluhopis vám nikdo nenahradí.",
          en: "Nobody compensates you for a falling market or an unpaid bond.",
        },
      ],
    },
  ],
  quiz: [
    {
      id: "who-pays",
      kind: "sort",
      prompt: { cs: "Kdo vám škodu nahradí?", en: "Who makes good the loss?" },
      groups: [
        { cs: "Pojištění vkladů", en: "Deposit insurance" },
        { cs: "Garanční fond", en: "Guarantee fund" },
        { cs: "Nikdo", en: "Nobody" },
      ],
      items: [
        {
          text: { cs: "Fond koupený v bance klesl", en: "A fund bought at a bank has fallen" },
          groupIndex: 2,
          explanation: {
            cs: "Místo nákupu z investice vklad neudělá.",
            en: "Where you buy an investment does not make it a deposit.",
          },
        },
        {
          text: {
            cs: "Padla banka s vaším spořicím účtem",
            en: "The bank with your savings account has failed",
          },
          groupIndex: 0,
          explanation: {
            cs: "Vklad dostanete do limitu zpět celý.",
            en: "You get the whole deposit back, up to the limit.",
          },
        },
        {
          text: {
            cs: "Zkrachovalý obchodník vaše akcie zpronevěřil",
            en: "A failed broker has embezzled your shares",
          },
          groupIndex: 1,
          explanation: {
            cs: "Majetek chybí, a právě pro to fond existuje.",
            en: "Assets are missing, which is just what the fund is for.",
          },
        },
        {
          text: { cs: "Developer nesplatil dluhopis", en: "A developer has not repaid its bond" },
          groupIndex: 2,
          explanation: {
            cs: "Zbývá jen přihlásit se do insolvence.",
            en: "All you can do is file a claim in the insolvency.",
          },
        },
      ],
    },
    {
      id: "four-million",
      kind: "choice",
      prompt: {
        cs: "Chcete mít dlouhodobě 4 miliony Kč na účtech a všechno pojištěné. Jak na to?",
        en: "You want to keep 4 million CZK on deposit for years, all of it insured. How?",
      },
      options: [
        {
          text: { cs: "Dva účty v jedné bance", en: "Two accounts at one bank" },
          explanation: {
            cs: "Účty jednoho člověka v jedné bance se sčítají.",
            en: "One person’s accounts at one bank are added together.",
          },
        },
        {
          text: { cs: "Po polovině ve dvou bankách", en: "Half each at two banks" },
          isCorrect: true,
          explanation: {
            cs: "V každé bance máte vlastní limit a dva miliony se do něj vejdou.",
            en: "You have a separate limit at each bank, and two million fits within it.",
          },
        },
        {
          text: { cs: "Všechno v té největší bance", en: "All of it at the largest bank" },
          explanation: {
            cs: "Velikost banky limit nezvyšuje.",
            en: "A bank’s size does not raise the limit.",
          },
        },
      ],
    },
    {
      id: "missing-assets",
      kind: "estimate",
      prompt: {
        cs: "Český obchodník padl a vaše cenné papíry za 1 500 000 Kč zmizely. Kolik vyplatí garanční fond při kurzu {euroRateCzk} za euro?",
        en: "A Czech broker fails and your securities worth 1,500,000 CZK are gone. What does the guarantee fund pay, at {euroRateCzk} to the euro?",
      },
      unit: "czk",
      min: 0,
      max: 1_500_000,
      step: 50_000,
      answer: calculateCompensation("broker", 1_500_000, limits),
      tolerance: 100_000,
      explanation: {
        cs: "Devět desetin by bylo víc, než dovoluje strop {@investorGuaranteeEur} eur. I proto záleží na výběru obchodníka.",
        en: "Nine tenths would exceed the cap of {@investorGuaranteeEur} euros. That is one reason to choose a broker with care.",
      },
    },
    {
      id: "honest-failure",
      kind: "choice",
      prompt: {
        cs: "Obchodník zkrachoval, ale majetek zákazníků vedl poctivě. Co bude s vaším ETF za milion?",
        en: "Your broker has failed, but kept its clients’ assets properly. What becomes of your million in ETFs?",
      },
      options: [
        {
          text: { cs: "Zůstane celé vaše, jen si počkáte", en: "It all stays yours, after a wait" },
          isCorrect: true,
          explanation: {
            cs: "Oddělený majetek se vydá zákazníkům, obvykle převodem k jinému obchodníkovi.",
            en: "Separate assets are returned to clients, usually by transfer to another broker.",
          },
        },
        {
          text: { cs: "Prodá se na úhradu jeho dluhů", en: "It is sold to pay the broker’s debts" },
          explanation: {
            cs: "Jeho věřitelé nemají na váš majetek nárok.",
            en: "The broker’s creditors have no claim on your assets.",
          },
        },
        {
          text: { cs: "Dostanete jen zákonný limit", en: "You get only the legal limit" },
          explanation: {
            cs: "Limit se týká náhrady za chybějící majetek. Tady nic nechybí.",
            en: "The limit applies to compensation for missing assets. Nothing is missing here.",
          },
        },
      ],
    },
  ],
  nextStep: {
    label: { cs: "Naučit se poznat podvod", en: "Learn to spot a scam" },
    text: {
      cs: "U podvodníka neplatí žádná z těchto ochran. Vyzkoušejte si, zda ho odhalíte.",
      en: "None of these protections applies with a fraudster. See whether you can spot one.",
    },
    href: "/learn/lesson/scams",
  },
};
