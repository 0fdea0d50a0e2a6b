import * as z from "zod";

export const ROLES = ["client", "adviser"] as const;
export type Role = (typeof ROLES)[number];

/** Every answer names the server's day, so that the app counts from the same "today". */
export const TODAY_HEADER = "opora-today";

export const MOST_UPLOAD_BYTES = 20 * 1024 * 1024;

/** The one declaration of an API call. The route, the app's client, the fake and OpenAPI come from it. */
export interface Endpoint {
  summary: string;
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  /** "user" is anyone signed in, advisers too. */
  access: "public" | "user" | "adviser";
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /**
   * How many files the multipart field `file` takes. `body` is then the form's other fields.
   * Files must be PDF, JPEG or PNG unless `format` is "raw", where the handler validates the content.
   */
  files?: { least: number; most: number; format?: "raw" };
  /** "file" answers with bytes. With no output the answer is 204. */
  output?: z.ZodType | "file";
  /** It creates something, answers 201 and accepts an `Idempotency-Key`. */
  creates?: true;
}

/** Takes a body and answers with a file. */
export type FileEndpoint = Endpoint & { body: z.ZodType; output: "file" };

export function endpoint<const Declared extends Endpoint>(declared: Declared): Declared {
  return declared;
}

export interface FileContent {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

type Part = "params" | "query" | "body";

/** What a caller hands in. */
export type Sent<E extends Endpoint> = {
  [P in Part & keyof E as E[P] extends z.ZodType ? P : never]: z.input<E[P]>;
};

/** What a handler gets, checked and cleaned. */
export type Received<E extends Endpoint> = {
  [P in Part]: E[P] extends z.ZodType ? z.output<E[P]> : undefined;
};

export type Answer<E extends Endpoint> = E["output"] extends z.ZodType
  ? z.output<E["output"]>
  : E["output"] extends "file"
    ? FileContent
    : void;

export const byId = z.object({ id: z.uuid() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list that is short enough to come in one piece. */
export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

export const PAGE_SIZE = 30;

/** One page of rows that were read with a limit of `pageSize + 1`. */
export function pageOf<Item>(
  rows: Item[],
  cursorOf: (last: Item) => string,
  pageSize = PAGE_SIZE,
): List<Item> {
  const items = rows.slice(0, pageSize);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > pageSize && last ? cursorOf(last) : null };
}
