import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import * as z from 'zod';

// A backup is gzipped JSON, a value a line: the header, each table's heading and rows, and the end.

export const FORMAT = 'telehf-backup-1';

const SCALARS = ['string', 'number'];
const CHUNK_BYTES = 256 * 1024;

const header = z.object({ format: z.literal(FORMAT), schema: z.string(), created_at: z.string() });
const heading = z.object({ table: z.string(), columns: z.array(z.string()) });
// Not an array of a union, which took longer than storing the row.
const row = z.custom<(string | number | null)[]>(
  (values) => Array.isArray(values) && values.every((value) => value === null || SCALARS.includes(typeof value)),
);
const end = z.object({ total_rows: z.int() });
const line = z.union([row, heading, header, end]);

export type Header = z.infer<typeof header>;
export type Heading = z.infer<typeof heading>;
export type Row = z.infer<typeof row>;
export type Line = z.infer<typeof line>;

/** The file gets its name only once it is complete and on disk. */
export async function writeLines(file: string, batches: AsyncIterable<Line[]>): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already`);
  const partial = `${file}.${process.pid}.partial`;
  async function* toText(): AsyncGenerator<string> {
    for await (const lines of batches) yield lines.map((value) => `${JSON.stringify(value)}\n`).join('');
  }
  try {
    await pipeline(toText, createGzip({ level: 3 }), createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Many lines at a time, since an await for each would cost more than the line. */
async function* readText(file: string): AsyncGenerator<string[]> {
  const text = createGunzip({ chunkSize: CHUNK_BYTES }).setEncoding('utf8');
  // Its error also ends `text`, and so reaches the reader.
  pipeline(createReadStream(file), text).catch(() => undefined);
  let unfinished = '';
  for await (const chunk of text) {
    const lines = `${unfinished}${chunk}`.split('\n');
    unfinished = lines.pop() ?? '';
    yield lines;
  }
  if (unfinished) yield [unfinished];
}

function parseLine(text: string): Line {
  return line.parse(JSON.parse(text));
}

export async function* readLines(file: string): AsyncGenerator<Line[]> {
  for await (const texts of readText(file)) yield texts.map(parseLine);
}

/** Reads the whole file. The gzip checksum finds damage, and the row count a missing part. */
export async function verify(file: string): Promise<Header> {
  if (!existsSync(file)) throw new Error(`There is no file ${file}`);
  let first: Line | undefined;
  let last: Line | undefined;
  let rows = 0;
  try {
    for await (const texts of readText(file)) {
      for (const text of texts) {
        if (text.startsWith('[')) rows++;
        else last = parseLine(text);
        first ??= last;
      }
    }
    end.refine(({ total_rows }) => total_rows === rows).parse(last);
    return header.parse(first);
  } catch (cause) {
    if (cause instanceof Error && 'syscall' in cause) throw cause;
    throw new Error(`${file} is cut off, damaged or not a TeleHF backup. Nothing was changed.`, { cause });
  }
}
