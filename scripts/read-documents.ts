// Reads documents as JSON Lines on standard input, and prints the fields and checks of each.
// docs/document-reading.md describes both formats.
import { createInterface } from 'node:readline';
import moment from 'moment';
import { array, number, object, string, type InferType } from 'yup';
import { runChecks } from '../src/domain/checks';
import { DOCUMENT_TYPES, type Check, type DocumentFields } from '../src/domain/document';
import { parseSide } from '../src/domain/document-parser/parse-side';
import { reconcileSides } from '../src/domain/document-parser/reconcile-sides';
import { DEFAULT_WARN_DAYS } from '../src/domain/expiry';

const coordinateSchema = number().required();

const sideSchema = array(
  object({
    text: string().defined(),
    box: object({
      x: coordinateSchema,
      y: coordinateSchema,
      width: coordinateSchema,
      height: coordinateSchema,
    }).required(),
  }).required(),
);

const documentSchema = object({
  today: string()
    .required()
    .test('date', 'today must be a date as YYYY-MM-DD', value =>
      moment(value, 'YYYY-MM-DD', true).isValid(),
    ),
  documentType: string().required().oneOf(DOCUMENT_TYPES),
  front: sideSchema.required(),
  back: sideSchema.nullable(),
}).label('the document');

type DocumentInput = InferType<typeof documentSchema>;

function readDocument({ today, documentType, front, back }: DocumentInput): {
  fields: DocumentFields;
  checks: Check[];
} {
  const sides = (back ? [front, back] : [front]).map(parseSide);
  const reading = reconcileSides(sides, documentType, today);
  const { fields } = reading;
  return {
    fields,
    checks: runChecks({ fields, guardianName: '', reading, today, warnDays: DEFAULT_WARN_DAYS }),
  };
}

async function readDocuments(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    try {
      if (line.trim()) {
        const input = documentSchema.validateSync(JSON.parse(line), { strict: true });
        console.log(JSON.stringify(readDocument(input)));
      }
    } catch (error) {
      console.error(
        `Input line ${lineNumber} is not a valid document: ${(error as Error).message}`,
      );
      process.exitCode = 1;
      return;
    }
  }
}

readDocuments();
