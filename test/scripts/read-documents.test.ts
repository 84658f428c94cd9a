import { spawnSync } from 'node:child_process';
import { DEFAULT_PASSPORT_FIELDS } from '../support/documents/fields';
import { buildPassportLines } from '../support/documents/ocr-lines';

const PASSPORT_INPUT = {
  today: '2027-01-09',
  documentType: 'passport',
  front: buildPassportLines(),
  back: null,
};

function runCommand(...documents: unknown[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/read-documents.ts'], {
    input: documents.map(document => JSON.stringify(document)).join('\n'),
    encoding: 'utf8',
  });
}

describe('read-documents', () => {
  it('prints the fields of a document', () => {
    const { stdout } = runCommand(PASSPORT_INPUT);

    expect(JSON.parse(stdout).fields).toEqual(DEFAULT_PASSPORT_FIELDS);
  });

  it.each([
    ['today', { today: '2027-02-30' }],
    ['documentType', { documentType: 'licence' }],
    ['back[0].box.x', { back: [{ text: 'NOME', box: { y: 0, width: 48, height: 20 } }] }],
  ])('fails with the line number when %s is invalid', (path, overrides) => {
    const result = runCommand(PASSPORT_INPUT, { ...PASSPORT_INPUT, ...overrides });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Input line 2 is not a valid document: ${path} `),
    });
  });
});
