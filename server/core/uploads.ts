import { unescape } from "node:querystring";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import { fileTypeFromBuffer } from "file-type";
import multer, { memoryStorage } from "multer";
import { type Endpoint, type FileContent, MOST_UPLOAD_BYTES } from "@/shared/core/endpoint";
import { brokenRule, Refusal } from "@/shared/core/refusal";

const ACCEPTED = ["application/pdf", "image/jpeg", "image/png"];
const ROOM_FOR_FIELDS = 256 * 1024;

function tooLarge(): Refusal {
  const wording = { cs: "Nahrát lze nejvýše 20 MB.", en: "You can upload at most 20 MB." };
  return new Refusal(413, "file_too_large", wording, { file: wording });
}

/** React Native percent-encodes `originalName`. */
function sanitizeFileName(originalName: string): string {
  return [...unescape(originalName).replace(/\p{Cc}/gu, "")].slice(-200).join("");
}

function toRawFile({ originalname, buffer }: Express.Multer.File): FileContent {
  return { name: sanitizeFileName(originalname), mediaType: "application/octet-stream", bytes: buffer };
}

/** Detects the media type from the content, since the file name and the declared type are untrusted. */
async function validateDocument({ originalname, buffer }: Express.Multer.File): Promise<FileContent> {
  const type = await fileTypeFromBuffer(buffer);
  if (type && ACCEPTED.includes(type.mime)) {
    const name = sanitizeFileName(originalname);
    return { name: name || `dokument.${type.ext}`, mediaType: type.mime, bytes: buffer };
  }
  const kind = type?.ext.toUpperCase();
  const wording = {
    cs: `${kind ? `Tento soubor je ve formátu ${kind}.` : "Tento soubor neumíme přečíst."} Nahrajte PDF, JPEG nebo PNG.`,
    en: `${kind ? `This file is in the ${kind} format.` : "We cannot read this file."} Upload a PDF, JPEG or PNG.`,
  };
  throw brokenRule("file_type", wording, "file");
}

/** Reads a multipart request. Its other fields become the request's body. */
export async function readUploads(
  { least, most, format }: NonNullable<Endpoint["files"]>,
  request: Request,
  response: Response,
): Promise<FileContent[]> {
  if (Number(request.headers["content-length"]) > MOST_UPLOAD_BYTES + ROOM_FOR_FIELDS) throw tooLarge();
  const parser = multer({
    storage: memoryStorage(),
    defParamCharset: "utf8",
    limits: { fileSize: MOST_UPLOAD_BYTES + 1, files: most, fields: 30, fieldSize: 8000 },
  });
  await promisify(parser.array("file", most))(request, response).catch((error: { code?: string }) => {
    if (error.code === "LIMIT_FILE_SIZE") throw tooLarge();
    const wording = {
      cs: `Nahrání se nepodařilo. Nejvyšší počet souborů je ${most}.`,
      en: `The upload failed. The number of files can be at most ${most}.`,
    };
    throw brokenRule("bad_upload", wording, "file");
  });
  const parts = (request.files ?? []) as Express.Multer.File[];
  if (parts.length < least)
    throw brokenRule("no_file", { cs: "Vyberte soubor.", en: "Choose a file." }, "file");
  if (parts.reduce((total, part) => total + part.size, 0) > MOST_UPLOAD_BYTES) throw tooLarge();
  return format === "raw" ? parts.map(toRawFile) : Promise.all(parts.map(validateDocument));
}
