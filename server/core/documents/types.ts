import type { FileContent } from "@/shared/core/endpoint";
import type { Word } from "@/shared/core/word";

export interface DocumentPage {
  words: Word[];
  /** JPEG images in the coordinate system of `words`. */
  preview: Buffer;
  thumbnail: Buffer;
  /** Width divided by height. */
  aspectRatio: number;
}

export interface DocumentSize {
  pageCount: number;
  /** 0 for a PDF. */
  pixelCount: number;
}

/** The cause when the file itself cannot be opened, so a retry would fail again. */
type OpenFailure = "locked" | "broken";
export type ReadResult<Value> = { value: Value; failure?: undefined } | { failure: OpenFailure };

/** A task rejects only on a crash or a timeout of its process, which a retry may resolve. */
export interface DocumentTasks {
  measureDocument: (file: FileContent) => Promise<ReadResult<DocumentSize>>;
  /** Renders every page and reads its text layer. An image is one page without words. */
  splitDocument: (file: FileContent) => Promise<ReadResult<DocumentPage[]>>;
  /** Runs OCR on one page. */
  recognizePage: (file: FileContent, pageIndex: number) => Promise<ReadResult<DocumentPage>>;
}

interface WorkerTasks extends DocumentTasks {
  /** The worker's entry point supplies this task, and its caller knows the type of the result. */
  extractFields: (pages: Word[][]) => Promise<unknown>;
}

export interface TaskMessage {
  task: keyof WorkerTasks;
  args: unknown[];
}

export interface DocumentReader extends WorkerTasks {
  close: () => void;
}
