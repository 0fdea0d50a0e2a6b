import type { RehearsalScript } from "@/shared/negotiation/rehearsal-script";

export const insurancePush: RehearsalScript = {
  id: "insurance-push",
  isRecommended: ({ insuranceLossCzk }) => insuranceLossCzk !== undefined,
  marginPoints: 0.15,
  feeCzk: 2900,
  startsWithInsurance: true,
  cs: {
    title: "Sleva za pojištění",
    summary: "Nejnižší sazba na trhu má drahý přívažek.",
    setting:
      "Jednáte o úvěru na {amountCzk}. Představte si, že jinde máte {aimRate} bez pojištění. Bankéř tvrdí, že to umí lépe.",
  },
  en: {
    title: "The insurance push",
    summary: "The lowest rate on the market comes with a costly extra.",
    setting:
      "You are discussing a loan of {amountCzk}. Imagine that you have {aimRate} elsewhere, with no insurance. The banker claims to do better.",
  },
  steps: [
    {
      id: "opening",
      prompt: {
        cs: "Konkurenci porazím: {insuredRate}. Stačí k tomu naše pojištění schopnosti splácet.",
        en: "I can beat the competition: {insuredRate}. All it takes is our payment protection insurance.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "price-the-insurance",
          nextStepId: "fear",
          cs: {
            text: "Nižší sazba je nižší sazba. To zní dobře.",
            reaction: "Přesně tak. Pojistné je jen pár korun denně.",
            feedback: "Souhlasíte, aniž znáte cenu. „Pár korun“ tu dělá {insuranceCostCzk} za {period}.",
          },
          en: {
            text: "A lower rate is a lower rate. That sounds good.",
            reaction: "Exactly. The premium is only a few koruna a day.",
            feedback:
              "You agree without knowing the price. Here “a few koruna” makes {insuranceCostCzk} over {period}.",
          },
        },
        {
          quality: "fair",
          tipId: "decline-extras",
          nextStepId: "fear",
          cs: {
            text: "Vázat úvěr na pojištění je nezákonné. Budu si stěžovat.",
            reaction: "Úvěr dostanete i bez něj, jen za {startRate}. Je to dobrovolná sleva.",
            feedback:
              "Zákon zakazuje úvěr pojištěním podmínit, ne za něj dát slevu. Silnější než hrozba je výpočet.",
          },
          en: {
            text: "Tying a loan to insurance is illegal. I will complain.",
            reaction: "You can have the loan without it, at {startRate}. The discount is optional.",
            feedback:
              "The law forbids making the loan depend on it, not giving a discount for it. Arithmetic is stronger than a threat.",
          },
        },
        {
          quality: "best",
          tipId: "price-the-insurance",
          nextStepId: "fear",
          cs: {
            text: "Kolik za {period} zaplatím na pojistném a kolik ušetřím na úrocích?",
            reaction: "Pojistné dělá {insuranceCostCzk}, úspora {insuranceSavingCzk}.",
            feedback: "Dvě čísla za stejnou dobu. Teď je vidět, co sleva doopravdy stojí.",
          },
          en: {
            text: "Over {period}, what do I pay in premiums and what do I save in interest?",
            reaction: "The premiums come to {insuranceCostCzk}, the saving to {insuranceSavingCzk}.",
            feedback: "Two figures for the same period. Now you can see what the discount really costs.",
          },
        },
      ],
    },
    {
      id: "fear",
      prompt: {
        cs: "Nejde ale jen o peníze. Co bude s rodinou, když vážně onemocníte?",
        en: "But this is not only about money. What happens to your family if you fall seriously ill?",
      },
      replies: [
        {
          quality: "best",
          tipId: "price-the-insurance",
          nextStepId: "cancel-later",
          cs: {
            text: "To beru vážně. Dejte mi podmínky s výlukami, porovnám je se samostatnou pojistkou.",
            reaction: "Tady jsou. Čekací doby najdete na straně šest.",
            feedback:
              "Riziko jste uznali a oddělili ho od ceny úvěru. Ochranu můžete potřebovat, ale ne nutně tuto.",
          },
          en: {
            text: "I take that seriously. Give me the terms and exclusions, and I will compare them with a separate policy.",
            reaction: "Here they are. The waiting periods are on page six.",
            feedback:
              "You acknowledged the risk and separated it from the loan’s price. You may need cover, but not necessarily this one.",
          },
        },
        {
          quality: "poor",
          tipId: "price-the-insurance",
          nextStepId: "cancel-later",
          cs: {
            text: "Mně se nic nestane. Pojištění je vyhazování peněz.",
            reaction: "To říká každý, dokud se něco nestane.",
            feedback:
              "Rázné, ale nerozumné. S velkým dluhem ochranu příjmu zvažte, jen ji kupte tam, kde se vyplatí.",
          },
          en: {
            text: "Nothing will happen to me. Insurance is money down the drain.",
            reaction: "Everyone says that until something happens.",
            feedback:
              "Firm, but unwise. With a large debt do consider protecting your income; just buy it where it is good value.",
          },
        },
        {
          quality: "fair",
          tipId: "choose-your-insurer",
          nextStepId: "cancel-later",
          cs: {
            text: "Máte pravdu, toho se bojím.",
            reaction: "Právě proto ho bere většina klientů.",
            feedback: "Obava je na místě. Zatím ale nevíte, kdy tato pojistka platí a kolik stojí jinde.",
          },
          en: {
            text: "You are right, that does worry me.",
            reaction: "That is exactly why most clients take it.",
            feedback:
              "The worry is reasonable. But you do not yet know when this policy pays, or what it costs elsewhere.",
          },
        },
      ],
    },
    {
      id: "cancel-later",
      prompt: {
        cs: "A mezi námi, vždycky ho můžete za pár měsíců zrušit.",
        en: "And between us, you can always cancel it in a few months.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "discount-exit-terms",
          nextStepId: "last-chance",
          cs: {
            text: "Chytré. Sjednám ho, zruším a sleva mi zůstane.",
            reaction: "To už je pak na vás.",
            feedback: "Bankéř neřekl, že sleva zůstane. Smlouva po zrušení sazbu obvykle zvedne.",
          },
          en: {
            text: "Clever. I will take it, cancel it and keep the discount.",
            reaction: "That will be up to you.",
            feedback:
              "The banker did not say that the discount stays. The contract usually raises the rate when you cancel.",
          },
        },
        {
          quality: "best",
          tipId: "discount-exit-terms",
          nextStepId: "uninsured",
          hasInsurance: false,
          cs: {
            text: "Ukažte mi ve smlouvě, co se pak stane se sazbou. Jestli stoupne, chci nabídku bez pojištění.",
            reaction: "Stoupne, článek sedm. Dobře, pojištění vyřazuji.",
            feedback: "Sazba na papíře vzrostla, a úvěr přesto zlevnil. Rozhoduje celková cena.",
          },
          en: {
            text: "Show me in the contract what happens to the rate then. If it rises, I want the offer without insurance.",
            reaction: "It rises, clause seven. Very well, I am taking the insurance out.",
            feedback: "The rate on paper went up, yet the loan became cheaper. The total is what counts.",
          },
        },
      ],
    },
    {
      id: "last-chance",
      prompt: {
        cs: "Tady je informační přehled. Toho vyššího RPSN si nevšímejte, to je jen povinný údaj.",
        en: "Here is the information sheet. Never mind the higher APR, it is only a compulsory figure.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "standard-sheet",
          nextStepId: "property",
          cs: {
            text: "Jasně, hlavní je sazba.",
            reaction: "Přesně tak. Pojďme dál.",
            feedback:
              "Právě RPSN prozrazuje, co pojištění stojí. Byla to poslední příležitost si toho všimnout.",
          },
          en: {
            text: "Sure, the rate is what matters.",
            reaction: "Exactly. Let’s move on.",
            feedback:
              "The APR is precisely what reveals the cost of the insurance. This was the last chance to notice.",
          },
        },
        {
          quality: "best",
          tipId: "standard-sheet",
          nextStepId: "uninsured",
          hasInsurance: false,
          cs: {
            text: "Počkat, RPSN je o tolik vyšší kvůli pojištění? Pak ho tam nechci.",
            reaction: "Ano, kvůli němu. Přepočítám to.",
            feedback: "Dokud jste nepodepsali, můžete změnit názor. Odstup RPSN od sazby je dobré varování.",
          },
          en: {
            text: "Wait, is the APR that much higher because of the insurance? Then I do not want it.",
            reaction: "Yes, it is. I will recalculate.",
            feedback:
              "Until you sign, you can change your mind. A gap between the APR and the rate is a good warning.",
          },
        },
      ],
    },
    {
      id: "uninsured",
      prompt: {
        cs: "Bez pojištění jsme ovšem na {startRate}.",
        en: "Without the insurance, though, we are at {startRate}.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "name-your-rate",
          nextStepId: "property",
          cs: {
            text: "Chci {insuredRate} bez pojištění a o ničem jiném se nebavím.",
            reaction: "Tu slevu platí pojistné. Bez něj ji nikdo neschválí.",
            feedback: "Žádáte méně, než nabízí kdokoli na trhu, a nedáváte prostor k protinávrhu.",
          },
          en: {
            text: "I want {insuredRate} without insurance, and I will discuss nothing else.",
            reaction: "The premiums pay for that discount. Nobody will approve it without them.",
            feedback:
              "You demand less than anyone on the market offers, and leave no room for a counter-offer.",
          },
        },
        {
          quality: "fair",
          tipId: "show-rival-offer",
          nextStepId: "property",
          cs: {
            text: "Nevadí, i tak je to levnější než s ním.",
            reaction: "Dobře, nechávám to tak.",
            feedback: "To ano, ale zapomněli jste na nabídku, kterou máte jinde.",
          },
          en: {
            text: "Never mind, it is still cheaper than with it.",
            reaction: "Fine, I will leave it there.",
            feedback: "It is, but you forgot the offer that you hold elsewhere.",
          },
        },
        {
          quality: "best",
          tipId: "show-rival-offer",
          nextStepId: "property",
          concessionPct: 100,
          cs: {
            text: "Jinde mám {aimRate} bez pojištění. Když to dorovnáte, pošlu k vám výplatu.",
            reaction: "S aktivním účtem to dorovnat umím.",
            feedback: "Drahou podmínku jste vyměnili za takovou, která vás skoro nic nestojí.",
          },
          en: {
            text: "I have {aimRate} elsewhere without insurance. If you match it, I will send my salary here.",
            reaction: "With an active account I can match that.",
            feedback: "You swapped a costly condition for one that costs you almost nothing.",
          },
        },
      ],
    },
    {
      id: "property",
      prompt: {
        cs: "Nemovitost ale pojištěná být musí. Rovnou vám založím naši pojistku, ano?",
        en: "The property does have to be insured, though. I will set up our policy right away, shall I?",
      },
      replies: [
        {
          quality: "best",
          tipId: "choose-your-insurer",
          nextStepId: null,
          waivesFee: true,
          cs: {
            text: "Pojistím ji a vaši nabídku zařadím do srovnání. Odpustíte mi poplatek, ať to můžeme uzavřít?",
            reaction: "Požadavky na krytí pošlu. A poplatek škrtám.",
            feedback:
              "Oprávněný požadavek jste přijali, výběr pojišťovny si nechali a drobnost si řekli až na konec.",
          },
          en: {
            text: "I will insure it, and include your quote in my comparison. Will you waive the fee, so that we can close?",
            reaction: "I will send the required cover. And the fee is gone.",
            feedback:
              "You accepted a fair requirement, kept the choice of insurer, and saved the small request for last.",
          },
        },
        {
          quality: "poor",
          tipId: "choose-your-insurer",
          nextStepId: null,
          cs: {
            text: "Další pojištění? Odmítám všechna.",
            reaction: "Bez pojištěné zástavy vám bohužel půjčit nemůžeme.",
            feedback: "Tady má banka pravdu. Pojištění zástavy chtít smí, jen vám nesmí určit pojišťovnu.",
          },
          en: {
            text: "More insurance? I refuse all of it.",
            reaction: "I am afraid that we cannot lend against an uninsured property.",
            feedback:
              "Here the bank is right. It may require the property to be insured; it just may not pick the insurer.",
          },
        },
        {
          quality: "fair",
          tipId: "choose-your-insurer",
          nextStepId: null,
          cs: {
            text: "Když musí, tak ji založte.",
            reaction: "Děkuji, přidám ji ke smlouvě.",
            feedback: "Povinné je pojištění, ne pojišťovna. Bez srovnání nevíte, zda nepřeplácíte.",
          },
          en: {
            text: "If it has to be, go ahead.",
            reaction: "Thank you, I will add it to the contract.",
            feedback:
              "The insurance is compulsory, the insurer is not. Without comparing you cannot tell whether you overpay.",
          },
        },
      ],
    },
  ],
};
