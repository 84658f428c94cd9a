import { fitSegment } from '../../../../src/domain/document-parser/mrz/mrz-segments';
import { resolveNames } from '../../../../src/domain/document-parser/reconciliation/resolve-names';
import { buildTaxCode } from '../../../support/documents/fields';
import { buildCardSides, DEFAULT_FIELDS } from '../../../support/documents/side-readings';

interface Sources {
  mrzNames: string;
  surname?: string;
  givenNames?: string;
  taxCode?: string;
  misreadFillers?: string;
}

function resolveNameSources({
  mrzNames,
  surname,
  givenNames,
  taxCode,
  misreadFillers = '',
}: Sources) {
  return resolveNames({
    printed: { surname: surname ?? null, givenNames: givenNames ?? null },
    mrz: { ...buildCardSides()[1].mrz!, names: fitSegment(mrzNames, 30), misreadFillers },
    taxCode: taxCode ?? null,
  });
}

describe('resolveNames', () => {
  it.each([
    ["D'ANGELO", 'DANGELO<<ADA'],
    ['CALÒ', 'CALO<<ADA'],
    ['MÜLLER', 'MUELLER<<ADA'],
    ['MÜLLER', 'MULLER<<ADA'],
    ['PICHLER-STEINER', 'PICHLER<STEINER<<ADA'],
    ['DE SANTIS', 'DEKSANTIS<<ADA'],
    ['NOVAK', 'NOVAKK<ADA'],
    ['NOVAK', 'NOVAK<K<ADA'],
    ['NOVAK', 'NOVAK<ADA'],
  ])('confirms the printed surname %s with %s', (surname, mrzNames) => {
    const names = resolveNameSources({ mrzNames, surname, givenNames: 'ADA' });

    expect(names).toEqual({
      surname: { value: surname, isUncertain: false },
      givenNames: { value: 'ADA', isUncertain: false },
    });
  });

  it.each<[string, Sources, string]>([
    [
      'completes a truncated name from the print',
      { mrzNames: 'SCOGNAMIGLIO<<FRANCESCO<SAVERI', givenNames: 'FRANCESCO SAVERIO' },
      'FRANCESCO SAVERIO',
    ],
    [
      'completes a name that was truncated between two words',
      { mrzNames: 'NASCIMENTO<<FRANCESCO<SAVERIO<', givenNames: 'FRANCESCO SAVERIO MARIA' },
      'FRANCESCO SAVERIO MARIA',
    ],
    [
      'restores a space that the print lost',
      { mrzNames: 'NERI<<ANNA<CHIARA', givenNames: 'ANNACHIARA' },
      'ANNA CHIARA',
    ],
    [
      'restores an umlaut that the print lost',
      { mrzNames: 'NERI<<JUERGEN', givenNames: 'JURGEN' },
      'JÜRGEN',
    ],
    [
      'drops a final K when the zone has other misread fillers',
      { mrzNames: 'NERI<<ADAK', givenNames: 'ADA', misreadFillers: '«' },
      'ADA',
    ],
    ['trusts a clean zone without the print', { mrzNames: 'NERI<<PATRICK' }, 'PATRICK'],
    [
      'lets the tax code settle a difference of one letter',
      { mrzNames: 'BIANCHI<<GIULIA', givenNames: 'CIULIA', taxCode: DEFAULT_FIELDS.taxCode },
      'GIULIA',
    ],
  ])('%s', (_, sources, value) => {
    expect(resolveNameSources(sources).givenNames).toEqual({ value, isUncertain: false });
  });

  it.each<[string, Sources]>([
    ['the print and the MRZ differ', { mrzNames: 'NERI<<MARIO', givenNames: 'DARIO' }],
    [
      'the print may have lost its last letter',
      { mrzNames: 'NERI<<DANIELE', givenNames: 'DANIEL', misreadFillers: '«' },
    ],
    [
      'a zone with misread fillers is the only source',
      { mrzNames: 'NERI<<ANNAKRITA', misreadFillers: 'K' },
    ],
    ['a truncated zone is the only source', { mrzNames: 'SCOGNAMIGLIO<<FRANCESCO<SAVERI' }],
    [
      'the tax code agrees with one of two different names',
      { mrzNames: 'BIANCHI<<GIULIA', givenNames: 'MARTA', taxCode: DEFAULT_FIELDS.taxCode },
    ],
    ['the print lost an initial E', { mrzNames: 'NERI<<ELISA', givenNames: 'LISA' }],
    ['the print lost an initial K', { mrzNames: 'NERI<<KARINA', givenNames: 'ARINA' }],
    [
      'the print lost two letters and the tax code encodes one',
      {
        mrzNames: 'BIANCHI<<MATILDE',
        givenNames: 'MATIL',
        taxCode: buildTaxCode({ ...DEFAULT_FIELDS, givenNames: 'Matilde' }),
      },
    ],
    ['the only source has a word that may be a filler', { mrzNames: 'NERI<<LUCA<K' }],
    ['a single name may be followed by a misread filler', { mrzNames: 'SUKARNO<<C' }],
  ])('is uncertain when %s', (_, sources) => {
    expect(resolveNameSources(sources).givenNames.isUncertain).toBe(true);
  });

  it.each([
    ['LEON', 'LEONE<<ADA'],
    ['NOVA', 'NOVAK<<ADA'],
  ])('does not confirm the printed surname %s with %s', (surname, mrzNames) => {
    const names = resolveNameSources({ mrzNames, surname, givenNames: 'ADA', misreadFillers: '«' });

    expect(names.surname.isUncertain).toBe(true);
  });

  it('proposes the whole printed name when a truncated zone has a misread letter', () => {
    const { givenNames } = resolveNameSources({
      mrzNames: 'SCOGNAMIGLIO<<FRANCESCO<SAYERI',
      givenNames: 'FRANCESCO SAVERIO MARIA',
    });

    expect(givenNames).toEqual({ value: 'FRANCESCO SAVERIO MARIA', isUncertain: true });
  });

  it('moves a single name from the given names to the surname', () => {
    const { surname, givenNames } = resolveNameSources({ mrzNames: '<<LAKSHMI' });

    expect([surname.value, givenNames.value]).toEqual(['LAKSHMI', '']);
  });
});
