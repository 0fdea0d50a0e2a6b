import { isNewLoan } from "@/content/negotiation/conditions";
import type { RehearsalScript } from "@/shared/negotiation/rehearsal-script";

export const firstOffer: RehearsalScript = {
  id: "first-offer",
  situation: "new",
  isRecommended: isNewLoan,
  marginPoints: 0.4,
  feeCzk: 4900,
  cs: {
    title: "První nabídka",
    summary: "Bankéř otevírá ceníkem a spěchá na podpis.",
    setting:
      "Sedíte na pobočce a žádáte o {amountCzk}. Představte si, že v tašce máte písemnou nabídku jiné banky na {aimRate}.",
  },
  en: {
    title: "The first offer",
    summary: "The banker opens with the list price and wants a quick signature.",
    setting:
      "You are at a branch, asking for {amountCzk}. Imagine that you have brought another bank’s written offer of {aimRate}.",
  },
  steps: [
    {
      id: "opening",
      prompt: {
        cs: "Mám pro vás krásných {startRate}, splátka vychází na {paymentCzk}. Vejde se vám to do rozpočtu?",
        en: "I can give you a lovely {startRate}, which is {paymentCzk} a month. Does that fit your budget?",
      },
      replies: [
        {
          quality: "fair",
          tipId: "keep-the-term",
          nextStepId: "rival",
          cs: {
            text: "Ano, takovou splátku zvládnu bez potíží.",
            reaction: "Výborně, tak to máme skoro hotové.",
            feedback: "Otázka mířila na splátku, ne na cenu. Teď bankéř ví, že slevu nepotřebujete.",
          },
          en: {
            text: "Yes, I can manage that instalment easily.",
            reaction: "Excellent, then we are nearly done.",
            feedback:
              "The question was about the instalment, not the price. Now the banker knows that you need no discount.",
          },
        },
        {
          quality: "best",
          tipId: "look-past-list-price",
          nextStepId: "rival",
          concessionPct: 25,
          cs: {
            text: "Rozpočet teď nechme stranou. Je to sazba z ceníku, nebo už po slevě?",
            reaction: "Z ceníku. Něco málo z ní ubrat můžu hned.",
            feedback: "Obyčejná otázka vrátila řeč k ceně a ukázala, že první číslo nebylo poslední.",
          },
          en: {
            text: "Let’s leave my budget aside. Is that the list rate, or already discounted?",
            reaction: "The list rate. I can take a little off right away.",
            feedback:
              "A plain question brought the talk back to price, and showed that the first figure was not the last.",
          },
        },
        {
          quality: "poor",
          tipId: "name-your-rate",
          nextStepId: "offended",
          cs: {
            text: "To je nehorázné. O procento níž, nebo odcházím.",
            reaction: "Za tolik dnes nepůjčuje nikdo.",
            feedback:
              "Požadavek mimo trh a ultimátum v první minutě. Přicházíte o důvěryhodnost i o spojence.",
          },
          en: {
            text: "That is outrageous. A full point less, or I walk out.",
            reaction: "Nobody lends at that price today.",
            feedback:
              "A demand far from the market, and an ultimatum in the first minute. You lose both credibility and an ally.",
          },
        },
      ],
    },
    {
      id: "offended",
      prompt: {
        cs: "Jestli máte pocit, že se nedohodneme, nebudu vás zdržovat.",
        en: "If you feel that we cannot agree, I will not keep you.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "ask-who-approves",
          nextStepId: "rival",
          cs: {
            text: "Tak mi zavolejte někoho, kdo tomu rozumí.",
            reaction: "Vedoucí vám řekne totéž. Dokončeme aspoň kalkulaci.",
            feedback: "Žádost o výjimku píše právě tento člověk. Teď k tomu nemá jediný důvod.",
          },
          en: {
            text: "Then get me someone who knows the job.",
            reaction: "My manager will tell you the same. Let’s at least finish the calculation.",
            feedback:
              "This is the very person who writes the request for an exception. Now they have no reason to.",
          },
        },
        {
          quality: "best",
          tipId: "ask-who-approves",
          nextStepId: "rival",
          concessionPct: 10,
          cs: {
            text: "Omlouvám se, to bylo ostré. Chci se dohodnout, jen potřebuji lepší číslo.",
            reaction: "V pořádku. O kousek níž jít můžu.",
            feedback: "Krok zpět nic nestojí a jednání může pokračovat.",
          },
          en: {
            text: "Sorry, that was harsh. I want to agree, I just need a better figure.",
            reaction: "That is all right. I can go a touch lower.",
            feedback: "A step back costs nothing, and the talks can go on.",
          },
        },
      ],
    },
    {
      id: "rival",
      prompt: { cs: "Máte už nějakou nabídku odjinud?", en: "Do you already have an offer from elsewhere?" },
      replies: [
        {
          quality: "poor",
          tipId: "never-bluff",
          nextStepId: "gift",
          cs: {
            text: "Mám jich pět a všechny hluboko pod {openRate}.",
            reaction: "Můžete mi některou ukázat? Ne? Pak s nimi pracovat nemůžu.",
            feedback: "Blaf praskl na první otázce a znehodnotil i nabídku, kterou opravdu máte.",
          },
          en: {
            text: "I have five, all far below {openRate}.",
            reaction: "May I see one? No? Then I cannot work with them.",
            feedback: "The bluff failed at the first question, and devalued the offer that you really have.",
          },
        },
        {
          quality: "fair",
          tipId: "show-rival-offer",
          nextStepId: "gift",
          concessionPct: 10,
          cs: {
            text: "Něco mám, ale nechám si to pro sebe.",
            reaction: "Rozumím. Naslepo můžu ubrat jen málo.",
            feedback: "Tajit máte svou hranici, ne nabídku. Bez papíru bankéř slevu neobhájí.",
          },
          en: {
            text: "I have something, but I will keep it to myself.",
            reaction: "I see. Without seeing it I can only take off a little.",
            feedback:
              "Keep your limit secret, not your offer. Without the paper the banker cannot justify a discount.",
          },
        },
        {
          quality: "best",
          tipId: "show-rival-offer",
          nextStepId: "gift",
          concessionPct: 35,
          cs: {
            text: "Tady je, {aimRate} se stejnou fixací. Raději budu u vás. Dáte mi {openRate}?",
            reaction: "Tak nízko ne, ale přiblížit se umím.",
            feedback: "Doklad, vstřícnost a konkrétní číslo. Banka musí odpovědět protinávrhem.",
          },
          en: {
            text: "Here it is: {aimRate} for the same fixation. I would rather be with you. Can you do {openRate}?",
            reaction: "Not that low, but I can come closer.",
            feedback: "Proof, goodwill and a specific number. The bank has to answer with a counter-offer.",
          },
        },
      ],
    },
    {
      id: "gift",
      prompt: {
        cs: "Se sazbou jsem na hraně své pravomoci. Můžu vám ale odpustit poplatek {upfrontFeesCzk}.",
        en: "I am at the limit of my authority on the rate. But I can waive the {upfrontFeesCzk} fee.",
      },
      replies: [
        {
          quality: "best",
          tipId: "ask-who-approves",
          nextStepId: "approval",
          waivesFee: true,
          cs: {
            text: "Děkuji, to beru. A kdo může schválit nižší sazbu?",
            reaction: "Centrála. Můžu tam zkusit zavolat.",
            feedback: "Dárek jste přijali, ale nevyměnili ho za sazbu. Hranice bankéře není hranicí banky.",
          },
          en: {
            text: "Thank you, I will take that. And who can approve a lower rate?",
            reaction: "Head office. I can try calling them.",
            feedback:
              "You took the gift without trading the rate for it. The banker’s limit is not the bank’s.",
          },
        },
        {
          quality: "fair",
          tipId: "know-your-tenth",
          nextStepId: "term",
          waivesFee: true,
          cs: {
            text: "To je milé, tím je pro mě sazba vyřešená.",
            reaction: "Výborně, poplatek škrtám.",
            feedback: "Poplatek platíte jednou, úrok každý měsíc. U sazby ještě prostor byl.",
          },
          en: {
            text: "That is kind. That settles the rate for me.",
            reaction: "Excellent, the fee is gone.",
            feedback: "You pay a fee once, and interest every month. There was still room on the rate.",
          },
        },
        {
          quality: "poor",
          tipId: "waive-upfront-fees",
          nextStepId: "approval",
          cs: {
            text: "Drobné si nechte. Zajímá mě jen sazba.",
            reaction: "Jak myslíte. Zeptám se tedy na centrále.",
            feedback: "Tvrdost vás stála {upfrontFeesCzk}. Ústupek jde přijmout a pokračovat.",
          },
          en: {
            text: "Keep the small change. I only care about the rate.",
            reaction: "As you wish. I will ask head office, then.",
            feedback: "Toughness cost you {upfrontFeesCzk}. You can accept a concession and carry on.",
          },
        },
      ],
    },
    {
      id: "approval",
      prompt: {
        cs: "Na centrále se ptají, co z toho banka bude mít.",
        en: "Head office is asking what is in it for the bank.",
      },
      replies: [
        {
          quality: "fair",
          tipId: "account-conditions",
          nextStepId: "deadline",
          concessionPct: 15,
          cs: {
            text: "Roky mých úroků. To snad stačí.",
            reaction: "Něco schválili, ale méně, než jsem čekal.",
            feedback: "Je to pravda, jenže bankéři jste nedali žádný nový argument.",
          },
          en: {
            text: "Years of my interest. Surely that is enough.",
            reaction: "They approved something, but less than I expected.",
            feedback: "True, but you gave the banker no new argument.",
          },
        },
        {
          quality: "poor",
          tipId: "price-the-insurance",
          nextStepId: "deadline",
          hasInsurance: true,
          cs: {
            text: "Vezmu si cokoli, hlavně ať sazba klesne.",
            reaction: "Přidám tedy pojištění splátek a sazba je hned hezčí.",
            feedback:
              "Sazba klesla, ale pojistné stojí {insuranceCostCzk} za {period}. Sledujte celkovou cenu.",
          },
          en: {
            text: "I will take anything, as long as the rate falls.",
            reaction: "Then I will add payment protection, and the rate looks nicer at once.",
            feedback:
              "The rate fell, but the premiums cost {insuranceCostCzk} over {period}. Watch the total.",
          },
        },
        {
          quality: "best",
          tipId: "account-conditions",
          nextStepId: "deadline",
          concessionPct: 40,
          cs: {
            text: "Když konkurenci dorovnáte, převedu k vám výplatu.",
            reaction: "Na to slyší. Máme schválenou další slevu.",
            feedback: "Nabídli jste něco, co je pro banku cenné a vás skoro nic nestojí. A jen výměnou.",
          },
          en: {
            text: "If you match the other bank, I will move my salary to you.",
            reaction: "That works for them. A further discount is approved.",
            feedback:
              "You offered something that the bank values and that costs you almost nothing. And only in exchange.",
          },
        },
      ],
    },
    {
      id: "term",
      prompt: {
        cs: "A kdybychom prodloužili splatnost, splátka bude ještě nižší než u konkurence.",
        en: "And if we extend the term, your instalment will be even lower than at the other bank.",
      },
      replies: [
        {
          quality: "poor",
          tipId: "keep-the-term",
          nextStepId: "deadline",
          cs: {
            text: "Takže budete nejlevnější? Výborně.",
            reaction: "Měsíčně určitě. Tu variantu vám přiložím.",
            feedback: "Nižší splátka není sleva. Platili byste déle a na úrocích víc.",
          },
          en: {
            text: "So you will be the cheapest? Excellent.",
            reaction: "Per month, certainly. I will attach that version.",
            feedback: "A lower instalment is not a discount. You would pay for longer, and more interest.",
          },
        },
        {
          quality: "best",
          tipId: "keep-the-term",
          nextStepId: "deadline",
          concessionPct: 15,
          cs: {
            text: "Splatnost nechme. Při stejném počtu let jste pořád dražší.",
            reaction: "To je pravda. Pár setin ještě najdu.",
            feedback: "Srovnání za stejných podmínek vrátilo sazbu do hry, i když už jen zčásti.",
          },
          en: {
            text: "Leave the term. Over the same number of years you are still dearer.",
            reaction: "That is true. I can find a few more hundredths.",
            feedback: "Comparing like with like put the rate back in play, if only in part.",
          },
        },
      ],
    },
    {
      id: "deadline",
      prompt: {
        cs: "Tyhle podmínky ale držím jen do zítřka. Podepíšeme to?",
        en: "But I can only hold these terms until tomorrow. Shall we sign?",
      },
      replies: [
        {
          quality: "fair",
          tipId: "reflection-period",
          nextStepId: null,
          cs: {
            text: "Dobře, ať o ně nepřijdu.",
            reaction: "Skvělé, připravím podpis.",
            feedback:
              "Cenu to nezměnilo, ale podepisujete nepřečtené. Od hypotéky pak ze zákona odstoupit nejde.",
          },
          en: {
            text: "All right, I do not want to lose them.",
            reaction: "Great, I will get it ready to sign.",
            feedback:
              "The price is unchanged, but you sign unread. The law gives no right to withdraw from a mortgage afterwards.",
          },
        },
        {
          quality: "best",
          tipId: "reflection-period",
          nextStepId: null,
          cs: {
            text: "Připravte prosím návrh smlouvy. Přečtu si ho doma a do 14 dnů se ozvu.",
            reaction: "Jistě. Po tu dobu se podmínky nezmění.",
            feedback: "Návrh smlouvy banku na 14 dní váže. Výsledek máte jistý a spěch zmizel.",
          },
          en: {
            text: "Please prepare the draft contract. I will read it at home and reply within 14 days.",
            reaction: "Certainly. The terms will not change in that time.",
            feedback: "A draft binds the bank for 14 days. Your result is secure and the hurry is gone.",
          },
        },
        {
          quality: "poor",
          tipId: "know-when-to-leave",
          nextStepId: null,
          concessionPct: -20,
          cs: {
            text: "Ještě dvě desetiny, jinak končíme.",
            reaction: "Pak žádost uzavírám. Příště začneme s menší slevou.",
            feedback: "Nový požadavek bez nového argumentu. Vyjednávat znamená i poznat, kdy přestat.",
          },
          en: {
            text: "Two more tenths, or we are finished.",
            reaction: "Then I am closing the request. Next time we start from a smaller discount.",
            feedback: "A new demand with no new argument. Negotiating includes knowing when to stop.",
          },
        },
      ],
    },
  ],
};
