import type { AdviceRule, AdviceText } from "@/shared/health/advice";
import { type AssetKind, categoryFor } from "@/shared/health/assets";
import { CAR_LIABILITY_CZK, type ProtectedAsset } from "@/shared/health/protection";
import type { Wording } from "@/shared/core/language";

// The Czech words read the same as subject and as object.
const YOURS: Record<AssetKind, Wording> = {
  flat: { cs: "váš byt", en: "your flat" },
  house: { cs: "váš dům", en: "your house" },
  car: { cs: "vaše auto", en: "your car" },
};

/** Recording the known policy again would count its limit twice, so these offer no "I have this elsewhere". */
const KNOWN_POLICY_RULE_IDS = ["home-underinsured", "car-low-limit"];

function createAssetRule(
  category: "car" | "property",
  id: string,
  advise: (asset: ProtectedAsset, yours: Wording) => AdviceText | false,
): AdviceRule {
  return {
    id,
    target: ["product", category],
    mayHaveElsewhere: !KNOWN_POLICY_RULE_IDS.includes(id),
    advise: ({ assets }) =>
      assets
        .filter(({ kind }) => categoryFor(kind) === category)
        .flatMap((asset) => {
          const label = asset.label ? ` (${asset.label})` : "";
          const text = advise(asset, { cs: YOURS[asset.kind].cs + label, en: YOURS[asset.kind].en + label });
          return text ? { ...text, assetId: asset.id } : [];
        }),
  };
}

export const propertyAdvice: AdviceRule[] = [
  createAssetRule(
    "car",
    "car-none",
    ({ state }, yours) =>
      state === "none" && {
        cs: () => [
          `Nevíme o pojistce na ${yours.cs}`,
          "Povinné ručení musí mít každé auto v registru vozidel. Pokud ho máte jinde, stačí ho tu zapsat. Jinak si porovnejte nabídky.",
        ],
        en: () => [
          `We know of no policy for ${yours.en}`,
          "Every registered car must have motor liability cover. If you have it elsewhere, just record it here. If not, compare offers.",
        ],
      },
  ),
  createAssetRule(
    "property",
    "home-none",
    ({ state }, yours) =>
      state === "none" && {
        cs: () => [
          `Nevíme o pojistce na ${yours.cs}`,
          "Požár nebo voda dokážou zničit víc, než se dá našetřit. Pokud máte pojištění jinde, stačí ho tu zapsat.",
        ],
        en: () => [
          `We know of no policy for ${yours.en}`,
          "Fire or water can destroy more than most people can save. If you are insured elsewhere, just record it here.",
        ],
      },
  ),
  createAssetRule(
    "property",
    "home-underinsured",
    ({ gapCzk, score }, yours) =>
      !!gapCzk && {
        cs: ({ money, percent }) => [
          `Pojistka na ${yours.cs} nestačí`,
          `Do plné hodnoty chybí ${money(gapCzk)}. Pojišťovna smí ve stejném poměru krátit každou škodu, i malou, a zaplatit jen ${percent(score)}.`,
        ],
        en: ({ money, percent }) => [
          `The cover on ${yours.en} falls short`,
          `It is ${money(gapCzk)} below the value. The insurer may cut every claim in the same proportion, even a small one, and pay only ${percent(score)}.`,
        ],
      },
  ),
  createAssetRule(
    "car",
    "car-low-limit",
    ({ gapCzk, coverCzk }, yours) =>
      !!gapCzk && {
        cs: ({ shortMoney }) => [
          `Pojistka na ${yours.cs} má nízký limit`,
          `Limit je ${shortMoney(coverCzk ?? 0)}, doporučujeme ${shortMoney(CAR_LIABILITY_CZK)}. Co pojišťovna po vážné nehodě neuhradí, platí viník ze svého.`,
        ],
        en: ({ shortMoney }) => [
          `The limit on ${yours.en} is low`,
          `It is ${shortMoney(coverCzk ?? 0)}, and we recommend ${shortMoney(CAR_LIABILITY_CZK)}. After a serious crash, the driver at fault pays what the insurer does not.`,
        ],
      },
  ),
  createAssetRule(
    "car",
    "car-collision",
    ({ lacksCollision, valueCzk }, yours) =>
      lacksCollision && {
        cs: ({ money }) => [
          `Zvažte havarijní pojištění pro ${yours.cs}`,
          `Povinné ručení platí jen škody ostatním. Při krádeži nebo vlastní nehodě můžete přijít až o ${money(valueCzk ?? 0)}.`,
        ],
        en: ({ money }) => [
          `Consider collision cover for ${yours.en}`,
          `Motor liability pays only for harm to others. Theft or a crash of your own could cost you up to ${money(valueCzk ?? 0)}.`,
        ],
      },
  ),
  createAssetRule(
    "property",
    "home-contents",
    ({ lacksContents }, yours) =>
      lacksContents && {
        cs: () => [
          `Pojistka na ${yours.cs} nekryje vybavení`,
          "Nábytek, elektroniku a oblečení hradí až pojištění domácnosti. Částku volte podle toho, kolik by stálo koupit všechno nové.",
        ],
        en: () => [
          `The policy on ${yours.en} leaves out contents`,
          "Furniture, electronics and clothes need contents cover. Choose the sum that it would cost to buy everything new.",
        ],
      },
  ),
  {
    id: "tenant-contents",
    mayHaveElsewhere: true,
    target: ["product", "property"],
    advise: ({ profile, hasPropertyCover }) =>
      !profile.ownsHome &&
      !hasPropertyCover && {
        cs: () => [
          "I v nájmu máte co pojistit",
          "Pojistka majitele kryje zdi, ne vaše věci. Ty ochrání pojištění domácnosti.",
        ],
        en: () => [
          "Tenants have things to insure too",
          "The owner’s policy covers the walls, not your belongings. Contents cover protects those.",
        ],
      },
  },
  {
    id: "liability-none",
    mayHaveElsewhere: true,
    target: ["product", "liability"],
    advise: ({ hasLiabilityCover }) =>
      !hasLiabilityCover && {
        cs: () => [
          "Nevíme o pojištění odpovědnosti",
          "Vytopení sousedů nebo srážka na kole může stát statisíce i miliony. Pojištění odpovědnosti patří k nejlevnějším a kryje celou domácnost.",
        ],
        en: () => [
          "We know of no liability cover",
          "Flooding a neighbour or a cycling accident can cost hundreds of thousands, or millions. Liability cover is among the cheapest and protects the whole household.",
        ],
      },
  },
];
