import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Document, type ErrorCode, isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, visit } from 'yaml';
import * as z from 'zod';

import { respell, toName } from './respell';

type Path = readonly PropertyKey[];

export interface ContentFile<Content> {
  content: Content;
  /** For a fault that shows only later, against the database. */
  faultAt(path: Path, cause: string): Error;
}

interface Fault {
  /** In characters from the start of the file. */
  offset: number;
  cause: string;
}

const HINTS: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'Check the indentation, and put a text that holds a colon in quotes',
  MULTILINE_IMPLICIT_KEY: 'Check the indentation, and put a colon and an ordinary space after the field’s name',
};

function readText(file: string): string {
  try {
    return readFileSync(file, 'utf8').replace(/\r\n?/g, '\n');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(`${file}: ${code === 'ENOENT' ? 'The file is missing' : `The file cannot be read (${code})`}`);
  }
}

function syntaxFaults(text: string, document: Document): Fault[] {
  const undecoded = text.search(/[\uFFFD\0]/);
  if (undecoded >= 0) return [{ offset: undecoded, cause: 'The file is not UTF-8. Save it with the encoding UTF-8' }];

  // One slip in YAML upsets all that follows it, so only the first is worth telling.
  const [slip] = [...document.errors, ...document.warnings];
  if (slip) return [{ offset: slip.pos[0], cause: HINTS[slip.code] ?? slip.message }];

  const faults: Fault[] = [];
  visit(document, {
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      faults.push({ offset: alias.range?.[0] ?? 0, cause: 'Put a text that starts with * in quotes' });
    },
  });
  return faults;
}

/** Where the path's last step is written, or if it is missing, the entry that lacks it. */
function offsetOf(document: Document, path: Path): number {
  if (path.length === 0) return 0;
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const step = String(path.at(-1));
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && String(key.value) === step)?.key
    : isSeq(parent) && parent.items[Number(step)];
  return isNode(node) && node.range ? node.range[0] : offsetOf(document, parentPath);
}

function plainMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === null) return issue.path?.length ? 'Is missing' : 'The file is empty';
  if (issue.code !== 'invalid_type') return undefined;
  if (issue.expected === 'string') return 'Must be text. Put it in quotes';
  return issue.expected === 'number' ? 'Must be a whole number, in digits' : undefined;
}

/** Reads a YAML file of the content folder. A faulty one throws, with a line of `file:line: cause` for each fault. */
export function readContentFile<Content>(
  folder: string,
  name: string,
  schema: z.ZodType<Content>,
): ContentFile<Content> {
  const file = join(folder, name);
  const text = readText(file);
  const lineCounter = new LineCounter();
  const document = parseDocument(text, {
    lineCounter,
    prettyErrors: false,
    merge: true,
    uniqueKeys: (a, b) => toName(a) === toName(b),
  });

  const toError = (faults: Fault[]): Error =>
    new Error(faults.map(({ offset, cause }) => `${file}:${lineCounter.linePos(offset).line}: ${cause}`).join('\n'));
  const at = (path: Path, cause: string): Fault => ({
    offset: offsetOf(document, path),
    cause: path.length > 0 ? `${z.core.toDotPath([...path])}: ${cause}` : cause,
  });

  const slips = syntaxFaults(text, document);
  if (slips.length > 0) throw toError(slips);

  respell(document);
  const parsed = schema.safeParse(document.toJS(), { error: plainMessage });
  if (parsed.success) return { content: parsed.data, faultAt: (path, cause) => toError([at(path, cause)]) };
  throw toError(
    parsed.error.issues.flatMap((issue) =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => at([...issue.path, key], 'Is not a known field'))
        : at(issue.path, issue.message),
    ),
  );
}
