import { addDays, addMonths } from "@/shared/core/days";
import { getRefinancePromptDay } from "@/shared/mortgage";
import type { TimelineEntry } from "@/shared/negotiation/plan-content";

export const timeline: TimelineEntry[] = [
  {
    id: "collect-first-offers",
    anchor: "purchaseDay",
    getDay: (purchaseDay) => addDays(purchaseDay, -70),
    cs: { title: "Sežeňte nabídky", text: "Tři banky, stejné zadání, jeden týden." },
    en: { title: "Collect offers", text: "Three banks, the same request, one week." },
  },
  {
    id: "second-round",
    anchor: "purchaseDay",
    getDay: (purchaseDay) => addDays(purchaseDay, -56),
    cs: { title: "Druhé kolo a žádost", text: "Ukažte nejlepší nabídku ostatním a u vítěze podejte žádost." },
    en: {
      title: "Second round, then apply",
      text: "Show the best offer to the others, and apply to the winner.",
    },
  },
  {
    id: "draft-contract",
    anchor: "purchaseDay",
    getDay: (purchaseDay) => addDays(purchaseDay, -21),
    cs: { title: "Mějte návrh smlouvy", text: "Banka ho 14 dní nesmí změnit. Přečtěte si ho v klidu." },
    en: {
      title: "Have the draft contract",
      text: "The bank cannot change it for 14 days. Take your time reading it.",
    },
  },
  {
    id: "purchase",
    anchor: "purchaseDay",
    getDay: (purchaseDay) => purchaseDay,
    cs: { title: "Plánovaná koupě", text: "Úvěrová smlouva by už měla být podepsaná." },
    en: { title: "Planned purchase", text: "The loan contract should be signed by now." },
  },
  {
    id: "first-anniversary-window",
    anchor: "purchaseDay",
    getDay: (purchaseDay) => addMonths(purchaseDay, 11),
    getEndDay: (purchaseDay) => addDays(addMonths(purchaseDay, 12), -1),
    cs: {
      title: "První mimořádná splátka",
      text: "Až čtvrtina úvěru. Přesné dny určí výročí podpisu smlouvy.",
    },
    en: {
      title: "First extra payment",
      text: "Up to a quarter of the loan. The contract’s anniversary sets the exact days.",
    },
  },
  {
    id: "anniversary-window",
    anchor: "anniversaryDay",
    getDay: (anniversaryDay) => addMonths(anniversaryDay, -1),
    getEndDay: (anniversaryDay) => addDays(anniversaryDay, -1),
    cs: {
      title: "Měsíc před výročím smlouvy",
      text: "Můžete splatit až čtvrtinu původní výše úvěru. Opakuje se každý rok.",
    },
    en: {
      title: "The month before the anniversary",
      text: "You can repay up to a quarter of the original loan. It recurs every year.",
    },
  },
  {
    id: "collect-offers",
    anchor: "fixationEnd",
    getDay: getRefinancePromptDay,
    cs: { title: "Sežeňte nabídky", text: "Oslovte svou banku a aspoň dvě další." },
    en: { title: "Collect offers", text: "Ask your own bank and at least two others." },
  },
  {
    id: "rate-notice",
    anchor: "noticeDay",
    getDay: (noticeDay) => noticeDay,
    cs: { title: "Banka musí oznámit novou sazbu", text: "Nejpozději v tento den. Na dopis odpovězte." },
    en: { title: "The bank must announce its rate", text: "By this day at the latest. Answer its letter." },
  },
  {
    id: "refixing-window",
    anchor: "noticeDay",
    getDay: (noticeDay) => noticeDay,
    getEndDay: (noticeDay) => addMonths(noticeDay, 3),
    cs: {
      title: "Můžete splatit cokoli nebo odejít",
      text: "Tři měsíce od oznámení. Přijde-li dřív, posune se i tato lhůta.",
    },
    en: {
      title: "You can repay any amount or leave",
      text: "Three months from the notice. If that comes earlier, this period moves too.",
    },
  },
  {
    id: "decide",
    anchor: "fixationEnd",
    getDay: (fixationEnd) => addMonths(fixationEnd, -2),
    cs: { title: "Rozhodněte se", text: "Odcházíte-li, podejte žádost v nové bance a své oznamte splacení." },
    en: {
      title: "Decide",
      text: "If you are leaving, apply to the new bank and tell yours that you will repay.",
    },
  },
  {
    id: "fixation-end",
    anchor: "fixationEnd",
    getDay: (fixationEnd) => fixationEnd,
    cs: { title: "Konec fixace", text: "Potom už platí nová sazba." },
    en: { title: "The fixation ends", text: "After this the new rate applies." },
  },
];
