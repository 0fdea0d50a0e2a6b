import { isRefixing } from "@/content/negotiation/conditions";
import type { RehearsalScript } from "@/shared/negotiation/rehearsal-script";

export const refixingLetter: RehearsalScript = {
  id: "refixing-letter",
  situation: "refix",
  isRecommended: isRefixing,
  marginPoints: 0.5,
  feeCzk: 2000,
  cs: {
    title: "Dopis s novou sazbou",
    summary: "Banka spoléhá, že se vám nebude chtít nic řešit.",
    setting:
      "Končí vám fixace a dlužíte {amountCzk}. Představte si, že banka v dopise nabízí {startRate} a jinde máte písemně {aimRate}. Voláte svému bankéři.",
  },
  en: {
    title: "The refixing letter",
    summary: "The bank is counting on you not bothering.",
    setting:
      "Your fixation is ending and you owe {amountCzk}. Imagine that the bank’s letter offers {startRate}, and you have {aimRate} in writing elsewhere. You ring your banker.",
  },
  steps: [
    {
      id: "opening",
      prompt: {
        cs: "Dopis vám přišel? Nemusíte dělat vůbec nic, sazba {startRate} naskočí sama.",
        en: "You got our letter? You need not do a thing. The {startRate} starts automatically.",
      },
      replies: [
        {
          quality: "best",
          tipId: "answer-the-letter",
          nextStepId: "new-clients",
          concessionPct: 20,
          cs: {
            text: "Právě proto volám. Chci u vás zůstat, ale tuhle sazbu nepřijímám.",
            reaction: "Podívám se na to. Menší úpravu zvládnu hned.",
            feedback: "Jasné ne a otevřené dveře. Už tím se lišíte od klientů, kteří mlčí.",
          },
          en: {
            text: "That is why I am calling. I want to stay with you, but I do not accept this rate.",
            reaction: "Let me look. I can make a small adjustment right away.",
            feedback:
              "A clear no and an open door. That alone sets you apart from the clients who stay silent.",
          },
        },
        {
          quality: "fair",
          tipId: "name-your-rate",
          nextStepId: "new-clients",
          concessionPct: 10,
          cs: {
            text: "A nešlo by to prosím aspoň o trošku levněji?",
            reaction: "Pro vás ano, pár setin uberu.",
            feedback: "Řekli jste si o trošku a trošku jste dostali.",
          },
          en: {
            text: "Could it perhaps be just a little cheaper?",
            reaction: "For you, yes. I will take off a few hundredths.",
            feedback: "You asked for a little, and a little is what you got.",
          },
        },
        {
          quality: "poor",
          tipId: "know-when-to-leave",
          nextStepId: "called-bluff",
          cs: {
            text: "Končím u vás. Zítra hypotéku převádím.",
            reaction: "To mě mrzí, ale je to vaše právo.",
            feedback: "Poslední kartu jste vynesli jako první, a ani jste neřekli, co chcete.",
          },
          en: {
            text: "I am finished with you. I am moving the mortgage tomorrow.",
            reaction: "I am sorry to hear it, but that is your right.",
            feedback: "You played your last card first, without even saying what you want.",
          },
        },
      ],
    },
    {
      id: "called-bluff",
      prompt: {
        cs: "Mám vám tedy poslat závaznou žádost o splacení?",
        en: "Shall I send you the binding repayment request, then?",
      },
      replies: [
        {
          quality: "best",
          tipId: "request-payoff-figure",
          nextStepId: "new-clients",
          concessionPct: 10,
          cs: {
            text: "Zatím jen nezávazné vyčíslení. A než odejdu, chci slyšet vaši nejlepší sazbu.",
            reaction: "Dobře. O něco níž jít můžu.",
            feedback: "Couvli jste včas. Splacení oznamujte, až když vám nová banka úvěr schválí.",
          },
          en: {
            text: "Only the pay-off figure for now. And before I go, I want to hear your best rate.",
            reaction: "Very well. I can go somewhat lower.",
            feedback:
              "You backed off in time. Announce repayment only once the new bank has approved your loan.",
          },
        },
        {
          quality: "poor",
          tipId: "repay-at-refixing",
          nextStepId: "new-clients",
          cs: {
            text: "Pošlete, hned ji podepíšu.",
            reaction: "Pošlu. Ještě vám ale vysvětlím, proč je sazba taková.",
            feedback: "Nabídka odjinud ještě není schválený úvěr. Zavázali byste se k penězům, které nemáte.",
          },
          en: {
            text: "Send it, I will sign at once.",
            reaction: "I will. But let me explain why the rate is what it is.",
            feedback:
              "An offer from elsewhere is not yet an approved loan. You would commit to money that you do not have.",
          },
        },
      ],
    },
    {
      id: "new-clients",
      prompt: {
        cs: "Nižší sazby z reklamy jsou bohužel jen pro nové klienty.",
        en: "I am afraid that the lower rates in our adverts are for new clients only.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "ask-who-approves",
          nextStepId: "shorter",
          cs: {
            text: "Tak si vážíte věrnosti? Napíšu o vás na sítě.",
            reaction: "Váš podnět předám oddělení stížností.",
            feedback: "Hněv je pochopitelný, ale z jednání o ceně udělal stížnost.",
          },
          en: {
            text: "Is that how you value loyalty? I will post about you online.",
            reaction: "I will pass your comment to our complaints team.",
            feedback: "The anger is understandable, but it turned a talk about price into a complaint.",
          },
        },
        {
          quality: "best",
          tipId: "show-rival-offer",
          nextStepId: "shorter",
          concessionPct: 40,
          cs: {
            text: "Jinde novým klientem budu a mám tam {aimRate}. U vás roky splácím včas. Dáte mi {openRate}?",
            reaction: "Pošlete mi tu nabídku. S ní můžu o dost níž.",
            feedback: "Věrnost zabrala teprve spolu s důkazem, že máte kam jít.",
          },
          en: {
            text: "Elsewhere I will be a new client, and I have {aimRate} there. I have paid you on time for years. Can you do {openRate}?",
            reaction: "Send me that offer. With it I can go a good deal lower.",
            feedback: "Loyalty worked only together with proof that you have somewhere to go.",
          },
        },
        {
          quality: "fair",
          tipId: "payment-history",
          nextStepId: "shorter",
          concessionPct: 15,
          cs: {
            text: "Celé roky ale splácím včas.",
            reaction: "Toho si vážíme. Dám vám věrnostní slevu.",
            feedback: "Dobrý argument, sám o sobě však bance ničím nehrozí.",
          },
          en: {
            text: "But I have paid on time for years.",
            reaction: "We appreciate that. I will give you a loyalty discount.",
            feedback: "A good argument, but on its own it puts nothing at risk for the bank.",
          },
        },
      ],
    },
    {
      id: "shorter",
      prompt: {
        cs: "Ještě níž se dostaneme s jinou délkou fixace. Sazby stejně půjdou dolů.",
        en: "We can get lower still with a different fixation. Rates are going to fall anyway.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "compare-fixations",
          nextStepId: "hassle",
          cs: {
            text: "Když to říkáte vy, tak to bude pravda.",
            reaction: "Pošlu vám tu variantu k rozmyšlení.",
            feedback:
              "Budoucí sazby nezná nikdo. Vaše fixace nezlevnila a srovnání s konkurencí se rozpadlo.",
          },
          en: {
            text: "If you say so, it must be true.",
            reaction: "I will send you that version to think over.",
            feedback:
              "Nobody knows future rates. Your fixation got no cheaper, and the comparison with the rival fell apart.",
          },
        },
        {
          quality: "best",
          tipId: "compare-fixations",
          nextStepId: "hassle",
          concessionPct: 15,
          cs: {
            text: "Možná ano. Srovnávám ale stejnou fixaci, jakou mám v druhé nabídce.",
            reaction: "Rozumím. Zkusím tedy výjimku i pro ni. Prošla.",
            feedback:
              "Jiná fixace je jiný produkt. Udrželi jste srovnání, a tak musela přijít skutečná sleva.",
          },
          en: {
            text: "They may. But I am comparing the same fixation as in my other offer.",
            reaction: "I see. Then I will try an exception for that one. It went through.",
            feedback:
              "Another fixation is another product. You held the comparison, so a real discount had to follow.",
          },
        },
      ],
    },
    {
      id: "hassle",
      prompt: {
        cs: "Uvědomte si, že přechod znamená odhad, katastr a spoustu papírů. Vyplatí se vám to?",
        en: "Bear in mind that moving means a valuation, the land registry and piles of paper. Is it worth it?",
      },
      replies: [
        {
          quality: "poor",
          tipId: "know-when-to-leave",
          nextStepId: "amendment",
          cs: {
            text: "Upřímně, na to nemám čas ani nervy.",
            reaction: "Naprosto chápu. Necháme to tedy takhle.",
            feedback: "Právě jste prozradili, že neodejdete. Tím jednání o sazbě skončilo.",
          },
          en: {
            text: "Honestly, I have neither the time nor the nerves for that.",
            reaction: "I quite understand. We will leave it as it is, then.",
            feedback: "You just revealed that you will not leave. That ended the talk about the rate.",
          },
        },
        {
          quality: "fair",
          tipId: "know-when-to-leave",
          nextStepId: "amendment",
          concessionPct: 5,
          cs: {
            text: "Odejdu klidně kvůli jediné setině, jde mi o princip.",
            reaction: "To by se vám nevyplatilo. Něco málo ještě uberu.",
            feedback: "Hrozbě, která by poškodila hlavně vás, bankéř nevěří.",
          },
          en: {
            text: "I would leave over a single hundredth. It is a matter of principle.",
            reaction: "That would not pay. I will take off a little more.",
            feedback: "A banker does not believe a threat that would mainly hurt you.",
          },
        },
        {
          quality: "best",
          tipId: "know-when-to-leave",
          nextStepId: "amendment",
          concessionPct: 20,
          cs: {
            text: "Katastr stojí {switchCostCzk}. Proti vašemu dopisu ušetřím {rateGapCzk}. Přibližte se a zůstanu.",
            reaction: "Máte to spočítané. Tohle je opravdu moje poslední slovo.",
            feedback:
              "Klidná čísla jsou věrohodnější než hrozby. Banka nemusí dorovnat vše, stačí, když se přechod přestane vyplácet.",
          },
          en: {
            text: "The land registry costs {switchCostCzk}. Against your letter I save {rateGapCzk}. Come close and I will stay.",
            reaction: "You have done your sums. This really is my last word.",
            feedback:
              "Calm figures are more credible than threats. The bank need not match everything, only enough that moving no longer pays.",
          },
        },
      ],
    },
    {
      id: "amendment",
      prompt: {
        cs: "Novou sazbu mám v systému. Dodatek stojí {upfrontFeesCzk}. Můžeme to tak nechat?",
        en: "The new rate is in our system. The amendment costs {upfrontFeesCzk}. Shall we leave it at that?",
      },
      replies: [
        {
          quality: "fair",
          tipId: "get-it-in-writing",
          nextStepId: null,
          cs: {
            text: "Ano, děkuji. Spoléhám na vás.",
            reaction: "Není zač, hezký den.",
            feedback: "Platíte zbytečný poplatek a v ruce nemáte nic. Bez dodatku platí sazba z dopisu.",
          },
          en: {
            text: "Yes, thank you. I am relying on you.",
            reaction: "You are welcome. Have a nice day.",
            feedback:
              "You pay a needless fee and hold nothing in your hand. Without an amendment, the letter’s rate applies.",
          },
        },
        {
          quality: "poor",
          tipId: "know-when-to-leave",
          nextStepId: null,
          concessionPct: -15,
          cs: {
            text: "Ne. Buď {openRate}, nebo nic.",
            reaction: "Pak musím výjimku vrátit k novému posouzení.",
            feedback: "Trváte na čísle, které bylo jen otevírací. Dobrou dohodu jste tím ohrozili.",
          },
          en: {
            text: "No. It is {openRate} or nothing.",
            reaction: "Then I have to send the exception back for review.",
            feedback: "You insist on a figure that was only your opening. That put a good deal at risk.",
          },
        },
        {
          quality: "best",
          tipId: "get-it-in-writing",
          nextStepId: null,
          waivesFee: true,
          cs: {
            text: "Když poplatek odpustíte a dodatek mi dnes pošlete, jsme domluveni.",
            reaction: "Dobře, bez poplatku. Odpoledne ho máte v e-mailu.",
            feedback: "Malá žádost těsně před dohodou a všechno písemně.",
          },
          en: {
            text: "If you waive the fee and send me the amendment today, we have a deal.",
            reaction: "All right, no fee. It will be in your inbox this afternoon.",
            feedback: "A small request just before the deal, and everything in writing.",
          },
        },
      ],
    },
  ],
};
