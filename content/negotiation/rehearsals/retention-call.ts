import type { RehearsalScript } from "@/shared/negotiation/rehearsal-script";

export const retentionCall: RehearsalScript = {
  id: "retention-call",
  situation: "move",
  isRecommended: ({ moveSavingCzk }) => moveSavingCzk !== undefined,
  marginPoints: 0.9,
  feeCzk: 5000,
  cs: {
    title: "Banka volá, ať zůstanete",
    summary: "Požádali jste o vyčíslení a telefon zvoní.",
    setting:
      "Představte si, že uprostřed fixace platíte {startRate} z částky {amountCzk} a jinde máte nabídku na {aimRate}. Včera jste požádali o vyčíslení dluhu.",
  },
  en: {
    title: "The retention call",
    summary: "You asked for the pay-off figure, and the phone rings.",
    setting:
      "Imagine that, in the middle of a fixation, you pay {startRate} on {amountCzk} and have an offer of {aimRate} elsewhere. Yesterday you asked for the pay-off figure.",
  },
  steps: [
    {
      id: "opening",
      prompt: {
        cs: "Dobrý den, vidím žádost o vyčíslení. Smím se zeptat, proč od nás chcete odejít?",
        en: "Hello, I see that you asked for a pay-off figure. May I ask why you want to leave us?",
      },
      replies: [
        {
          quality: "poor",
          tipId: "request-payoff-figure",
          nextStepId: "last-try",
          cs: {
            text: "Do toho vám nic není. Prostě to pošlete.",
            reaction: "Samozřejmě, vyčíslení odejde poštou.",
            feedback: "Odbyli jste člověka, který možná smí slevit nejvíc z celé banky.",
          },
          en: {
            text: "That is none of your business. Just send it.",
            reaction: "Of course, it will go out by post.",
            feedback: "You brushed off the person who may be allowed to give the bank’s biggest discount.",
          },
        },
        {
          quality: "best",
          tipId: "reprice-mid-fixation",
          nextStepId: "penalty",
          concessionPct: 25,
          cs: {
            text: "Jen kvůli ceně. Platím {startRate} a jinde mám písemně {aimRate}.",
            reaction: "Děkuji za upřímnost. S cenou něco udělat můžu.",
            feedback: "Jediný důvod, doložený a řešitelný. Přesně to volající potřebuje.",
          },
          en: {
            text: "Only because of the price. I pay {startRate} and have {aimRate} in writing elsewhere.",
            reaction: "Thank you for being frank. Price is something I can work on.",
            feedback: "One reason, documented and fixable. That is exactly what the caller needs.",
          },
        },
        {
          quality: "fair",
          tipId: "request-payoff-figure",
          nextStepId: "penalty",
          concessionPct: 10,
          cs: {
            text: "Odejít vlastně nechci, jen to tak zkouším.",
            reaction: "To rád slyším. Malou slevu vám dám i tak.",
            feedback: "Lhát nemusíte, ale ani rušit jediný důvod, proč vám volají.",
          },
          en: {
            text: "I do not really want to leave. I am just trying it on.",
            reaction: "I am glad to hear it. I will give you a small discount anyway.",
            feedback: "You need not lie, but nor should you remove the only reason for the call.",
          },
        },
      ],
    },
    {
      id: "last-try",
      prompt: {
        cs: "Než zavěsím: je něco, co by vás u nás udrželo?",
        en: "Before I hang up: is there anything that would keep you with us?",
      },
      replies: [
        {
          quality: "poor",
          tipId: "name-your-rate",
          nextStepId: "penalty",
          cs: {
            text: "Na to jste měli myslet dřív.",
            reaction: "Rozumím. Musím vás ještě na něco upozornit.",
            feedback: "Zadostiučinění, které nic nevynese. Vyslechnout nabídku vás k ničemu nezavazuje.",
          },
          en: {
            text: "You should have thought of that earlier.",
            reaction: "I understand. There is one more thing that I must point out.",
            feedback: "Satisfying, but it earns nothing. Hearing an offer commits you to nothing.",
          },
        },
        {
          quality: "best",
          tipId: "name-your-rate",
          nextStepId: "penalty",
          concessionPct: 15,
          cs: {
            text: "Vlastně ano. Sazba blízko {aimRate}, kterou mám jinde.",
            reaction: "Tak to zkusme. První slevu zadávám hned.",
            feedback: "Druhou šanci jste využili a řekli konkrétní číslo.",
          },
          en: {
            text: "Actually, yes. A rate close to the {aimRate} that I have elsewhere.",
            reaction: "Then let’s try. I am entering a first discount now.",
            feedback: "You took the second chance and named a number.",
          },
        },
      ],
    },
    {
      id: "penalty",
      prompt: {
        cs: "Odchod během fixace je ale zpoplatněný. Může jít o opravdu vysokou částku.",
        en: "Leaving during the fixation carries a fee, though. It can be a really large amount.",
      },
      replies: [
        {
          quality: "best",
          tipId: "repayment-fee-cap",
          nextStepId: "limit",
          concessionPct: 20,
          cs: {
            text: "Zákon ten poplatek omezuje a počítám s ním. Pošlete mi prosím přesný výpočet.",
            reaction: "Pošlu. Vidím, že to máte promyšlené, tak pojďme níž.",
            feedback:
              "Ze strašáka je obyčejná položka výpočtu: nejvýše procento, u fixací z doby před zářím 2024 jen účelné náklady.",
          },
          en: {
            text: "The law limits that fee, and I have allowed for it. Please send me the exact calculation.",
            reaction: "I will. I see that you have thought it through, so let’s go lower.",
            feedback:
              "The scare became an ordinary line in the sum: one per cent at most, or only justified costs for a fixation begun before September 2024.",
          },
        },
        {
          quality: "poor",
          tipId: "repayment-fee-cap",
          nextStepId: "limit",
          cs: {
            text: "Aha, to mě nenapadlo. To si asi rozmyslím.",
            reaction: "To je rozumné.",
            feedback: "Zalekli jste se částky, kterou nikdo nevyslovil. Vždy chtějte číslo.",
          },
          en: {
            text: "Oh, I had not thought of that. I may reconsider.",
            reaction: "That is sensible.",
            feedback: "You took fright at an amount that nobody named. Always ask for the figure.",
          },
        },
        {
          quality: "fair",
          tipId: "repayment-fee-cap",
          nextStepId: "limit",
          concessionPct: 5,
          cs: {
            text: "Nesmíte si účtovat ani korunu, znám svá práva.",
            reaction: "Náhradu nákladů zákon připouští. Trochu ale slevit můžu.",
            feedback: "Sebejisté, ale nepřesné. Zdarma je odchod jen v zákonem daných případech.",
          },
          en: {
            text: "You may not charge a single koruna. I know my rights.",
            reaction: "The law does allow a fee for our costs. But I can come down a little.",
            feedback: "Confident, but wrong. Leaving is free only in the cases that the law lists.",
          },
        },
      ],
    },
    {
      id: "limit",
      prompt: {
        cs: "Řekněte mi na rovinu: při jaké nejvyšší sazbě ještě zůstanete?",
        en: "Tell me straight: what is the highest rate at which you would still stay?",
      },
      replies: [
        {
          quality: "fair",
          tipId: "know-when-to-leave",
          nextStepId: "bundle",
          concessionPct: 5,
          cs: {
            text: "Stačí mi, když to bude o něco méně než teď.",
            reaction: "To splním snadno.",
            feedback: "Prozradili jste svou hranici a banka se zastavila těsně pod ní.",
          },
          en: {
            text: "Anything a bit lower than now will do.",
            reaction: "That is easily done.",
            feedback: "You revealed your limit, and the bank stopped just under it.",
          },
        },
        {
          quality: "poor",
          tipId: "never-bluff",
          nextStepId: "bundle",
          cs: {
            text: "Dvě procenta. Jinak nemá cenu mluvit dál.",
            reaction: "To nenabízí nikdo, a oba to víme.",
            feedback: "Nereálné číslo se nedá poslat ke schválení, takže se nestalo nic.",
          },
          en: {
            text: "Two per cent. Otherwise there is no point in talking.",
            reaction: "Nobody offers that, and we both know it.",
            feedback: "An unrealistic figure cannot be sent for approval, so nothing happened.",
          },
        },
        {
          quality: "best",
          tipId: "one-ask-at-a-time",
          nextStepId: "bundle",
          concessionPct: 25,
          cs: {
            text: "Srovnávám s {aimRate}. Jak blízko se dostanete? Počkám.",
            reaction: "Moment… Mám souhlas s další slevou.",
            feedback: "Otázku jste vrátili a vydrželi ticho. Vaše hranice zůstala jen vaše.",
          },
          en: {
            text: "I am comparing with {aimRate}. How close can you get? I will wait.",
            reaction: "One moment… I have approval for a further discount.",
            feedback: "You returned the question and sat out the silence. Your limit stayed your own.",
          },
        },
      ],
    },
    {
      id: "bundle",
      prompt: {
        cs: "Další dvě desetiny přidám, když si vezmete pojištění splátek.",
        en: "I will add two more tenths if you take payment protection insurance.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "price-the-insurance",
          nextStepId: "decide-now",
          hasInsurance: true,
          cs: {
            text: "Dvě desetiny? Beru.",
            reaction: "Výborně, přidávám ho.",
            feedback: "Sleva ušetří asi {insuranceSavingCzk}, pojistné stojí {insuranceCostCzk}.",
          },
          en: {
            text: "Two tenths? I will take it.",
            reaction: "Excellent, I am adding it.",
            feedback:
              "The discount saves about {insuranceSavingCzk}, and the premiums cost {insuranceCostCzk}.",
          },
        },
        {
          quality: "best",
          tipId: "decline-extras",
          nextStepId: "decide-now",
          concessionPct: 15,
          cs: {
            text: "Druhá nabídka je bez pojištění, tak srovnávejme stejné se stejným.",
            reaction: "Dobře. Bez něj mám ještě poslední kousek.",
            feedback: "Zdvořilé ne udrželo srovnání čisté a ukázalo, že rezerva ještě byla.",
          },
          en: {
            text: "The other offer has no insurance, so let’s compare like with like.",
            reaction: "Very well. Without it I have one last bit to give.",
            feedback: "A polite no kept the comparison clean, and showed that there was still room.",
          },
        },
      ],
    },
    {
      id: "decide-now",
      prompt: {
        cs: "Níž už nemůžu. Změna stojí {upfrontFeesCzk} a souhlas potřebuji teď, do telefonu.",
        en: "I cannot go lower. The change costs {upfrontFeesCzk}, and I need your consent now, on the phone.",
      },
      replies: [
        {
          quality: "fair",
          tipId: "get-it-in-writing",
          nextStepId: null,
          cs: {
            text: "Dobře, souhlasím.",
            reaction: "Děkuji, hovor je nahrán jako váš souhlas.",
            feedback: "Nevíte, zda dodatek neprodlužuje fixaci, a poplatek jste nechali být.",
          },
          en: {
            text: "All right, I agree.",
            reaction: "Thank you. This call is recorded as your consent.",
            feedback:
              "You do not know whether the amendment extends the fixation, and you let the fee stand.",
          },
        },
        {
          quality: "best",
          tipId: "get-it-in-writing",
          nextStepId: null,
          waivesFee: true,
          cs: {
            text: "Pošlete mi to bez poplatku a s datem konce fixace. Porovnám to s přechodem a zítra odpovím.",
            reaction: "Do zítřka to podržím, a bez poplatku.",
            feedback:
              "I sazba trochu nad konkurencí může vyhrát, protože odpadnou náklady přechodu. Rozhodnete se nad papírem.",
          },
          en: {
            text: "Send it to me without the fee, and with the fixation’s end date. I will compare it with moving and answer tomorrow.",
            reaction: "I will hold it until tomorrow, and with no fee.",
            feedback:
              "A rate slightly above the rival’s can still win, since you avoid the costs of moving. You will decide with the paper in front of you.",
          },
        },
        {
          quality: "poor",
          tipId: "know-when-to-leave",
          nextStepId: null,
          concessionPct: -25,
          cs: {
            text: "Dorovnejte to do poslední setiny, nebo zavěsím.",
            reaction: "Pak mi zbývá jen standardní nabídka. Vyčíslení vám pošlu.",
            feedback: "Zapomněli jste, že i přechod něco stojí. Srovnávejte celkovou cenu, ne setiny.",
          },
          en: {
            text: "Match it to the last hundredth, or I hang up.",
            reaction: "Then all I have left is the standard offer. I will send the pay-off figure.",
            feedback: "You forgot that moving costs something too. Compare the total, not the hundredths.",
          },
        },
      ],
    },
  ],
};
