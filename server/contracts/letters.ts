import { loadUser } from "@/server/accounts";
import { type PdfBlock, renderPdf } from "@/server/core/pdf";
import type { Scope } from "@/server/core/services";
import { getNoticeTerms } from "@/shared/contracts/deadlines";
import {
  getConsentClauses,
  type RetrievalInput,
  SIGNATURE_SIZE,
  type Stroke,
  toSvgPath,
} from "@/shared/contracts/retrieval";
import { formatAddress } from "@/shared/core/contact-fields";
import type { FileContent } from "@/shared/core/endpoint";
import { formats } from "@/shared/core/format";
import { conflict } from "@/shared/core/refusal";
import { loadOwnContract, type RecordCall } from "./records";

// Letters to insurers are always Czech.

/** Space to fill in by hand. */
const BLANK = ".".repeat(50);
const SIGNATURE_SCALE = 0.22;

export async function renderNoticeLetter(call: RecordCall): Promise<FileContent> {
  const { details } = await loadOwnContract(call);
  const terms = getNoticeTerms(details, call.today);
  if (!terms) {
    throw conflict("no_notice_deadline", {
      cs: "Výpověď připravíme jen k pojištění, u kterého známe počátek nebo výročí.",
      en: "We can prepare a notice only for insurance whose start or anniversary we know.",
    });
  }
  const { fullName, birthDate, address, email } = await loadUser(call, call.user.id);
  const contractNumber = details.contractNumber ?? BLANK;
  const claimsHistoryRequest =
    details.category === "car" ? " Zároveň žádám o potvrzení o škodním průběhu." : "";
  return renderPdf({
    fileName: "Výpověď pojistné smlouvy",
    language: "cs",
    title: "Výpověď pojistné smlouvy",
    subtitle: "ke konci pojistného období",
    blocks: [
      {
        rows: [
          ["Pojistitel", details.provider ?? BLANK],
          ["Číslo smlouvy", contractNumber],
          ["Pojistník", fullName || BLANK],
          ["Datum narození", birthDate ? formats.cs.shortDay(birthDate) : BLANK],
          ["Adresa", address ? formatAddress(address) : BLANK],
          ["E-mail", email],
        ],
      },
      {
        paragraph: `\nVypovídám pojistnou smlouvu č. ${contractNumber} podle § 2807 zákona č. 89/2012 Sb., občanského zákoníku, ke konci pojistného období, které končí ${formats.cs.day(terms.coverEndsOn)}.`,
      },
      {
        paragraph: `Prosím o písemné potvrzení zániku pojištění a o vrácení případného přeplatku.${claimsHistoryRequest}`,
      },
      { paragraph: `\nDne ${formats.cs.day(call.today)}\n\n\n${BLANK}\npodpis pojistníka\n\n` },
      { note: `Výpověď musí být pojistiteli doručena nejpozději ${formats.cs.day(terms.deadline)}.` },
    ],
  });
}

function drawSignature(page: PDFKit.PDFDocument, strokes: Stroke[]): void {
  page.save().translate(page.x, page.y).scale(SIGNATURE_SCALE);
  page.path(toSvgPath(strokes)).lineWidth(6).lineCap("round").lineJoin("round").stroke("navy");
  page.restore();
  page.y += SIGNATURE_SIZE.height * SIGNATURE_SCALE;
}

/** A client who both drew and typed gets both, as the form showed them. */
function listSignatureBlocks({ signature, typedSignature }: RetrievalInput): PdfBlock[] {
  const blocks: PdfBlock[] = [];
  if (signature.length > 0) blocks.push({ draw: (page) => drawSignature(page, signature) });
  if (typedSignature) blocks.push({ paragraph: `${typedSignature} (podepsáno napsáním jména)` });
  return blocks;
}

export function renderConsent(
  { services: { settings }, now }: Scope,
  input: RetrievalInput,
): Promise<FileContent> {
  const companyId = settings.BROKER_COMPANY_ID && `IČO ${settings.BROKER_COMPANY_ID}`;
  return renderPdf({
    fileName: "Plná moc",
    language: "cs",
    title: "Plná moc a souhlas",
    subtitle: "k vyžádání kopie pojistné smlouvy",
    blocks: [
      {
        rows: [
          ["Zmocnitel (pojistník)", input.fullName],
          ["Datum narození", formats.cs.shortDay(input.birthDate)],
          [
            "Zmocněnec (provozovatel aplikace)",
            [settings.BROKER_NAME, companyId, settings.BROKER_ADDRESS].filter(Boolean).join(", "),
          ],
          ["Pojistitel", input.provider],
          ["Číslo smlouvy", input.contractNumber ?? "není známo"],
        ],
      },
      { bullets: getConsentClauses(input.provider).map(({ cs }) => cs) },
      { heading: "Podpis zmocnitele" },
      ...listSignatureBlocks(input),
      { note: `Podepsáno elektronicky v aplikaci Opora ${formats.cs.instant(now)}.` },
    ],
  });
}
