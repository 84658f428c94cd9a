// Reads documents as JSON Lines on standard input, and prints the fields and checks of each.
// docs/document-reading.md describes both formats.
import { createInterface } from 'node:readline';
import { runChecks } from '../src/domain/checks';
import type { IsoDate } from '../src/domain/dates';
import type { Check, DocumentFields, DocumentType } from '../src/domain/document';
import type { OcrLine } from '../src/domain/document-parser/ocr-line';
import { parseSide } from '../src/domain/document-parser/parse-side';
import { reconcileSides } from '../src/domain/document-parser/reconcile-sides';

interface DocumentInput {
  today: IsoDate;
  documentType: DocumentType;
  front: OcrLine[];
  back: OcrLine[] | null;
}

const WARN_DAYS = 30;

function readDocument({ today, documentType, front, back }: DocumentInput): {
  fields: DocumentFields;
  checks: Check[];
} {
  const sides = (back ? [front, back] : [front]).map(parseSide);
  const reading = reconcileSides(sides, documentType, today);
  const { fields } = reading;
  return {
    fields,
    checks: runChecks({ fields, guardianName: '', reading, today, warnDays: WARN_DAYS }),
  };
}

async function readDocuments(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    try {
      if (line.trim()) {
        console.log(JSON.stringify(readDocument(JSON.parse(line))));
      }
    } catch (error) {
      console.error(`Input line ${lineNumber} is not a valid document: ${error}`);
      process.exitCode = 1;
      return;
    }
  }
}

readDocuments();
