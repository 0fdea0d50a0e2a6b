import { brokenRule } from "@/shared/core/refusal";

export const MAX_PAGE_COUNT = 50;
export const MAX_MEGAPIXELS = 64;
export const MAX_STORAGE_MB = 500;
const MAX_CONTRACT_COUNT = 200;

/** Each total includes the files that are being uploaded. */
interface UploadTotals {
  pageCount: number;
  /** Of the largest image. */
  pixelCount: number;
  storageBytes: number;
}

export function assertWithinUploadLimits({ pageCount, pixelCount, storageBytes }: UploadTotals): void {
  if (pixelCount > MAX_MEGAPIXELS * 1e6) {
    const wording = {
      cs: `Obrázek smí mít nejvýše ${MAX_MEGAPIXELS} megapixelů. Vyfoťte stranu v nižším rozlišení.`,
      en: `An image can have at most ${MAX_MEGAPIXELS} megapixels. Take the photo at a lower resolution.`,
    };
    throw brokenRule("too_many_pixels", wording, "file");
  }
  if (pageCount > MAX_PAGE_COUNT) {
    const wording = {
      cs: `Smlouva smí mít nejvýše ${MAX_PAGE_COUNT} stran. Nahrajte ji bez obchodních podmínek.`,
      en: `A contract can have at most ${MAX_PAGE_COUNT} pages. Upload it without the terms and conditions.`,
    };
    throw brokenRule("too_many_pages", wording, "file");
  }
  if (storageBytes > MAX_STORAGE_MB * 1024 * 1024) {
    const wording = {
      cs: `Vaše dokumenty mohou zabrat nejvýše ${MAX_STORAGE_MB} MB. Smažte smlouvy, které už nepotřebujete.`,
      en: `Your documents can take up at most ${MAX_STORAGE_MB} MB. Delete contracts that you no longer need.`,
    };
    throw brokenRule("storage_full", wording, "file");
  }
}

export function assertCanAddContract(contractCount: number): void {
  if (contractCount < MAX_CONTRACT_COUNT) return;
  throw brokenRule("too_many_contracts", {
    cs: `Uložit lze nejvýše ${MAX_CONTRACT_COUNT} smluv.`,
    en: `You can store at most ${MAX_CONTRACT_COUNT} contracts.`,
  });
}
