import type { FieldName } from '../../document';

export type LabelKind =
  | Exclude<FieldName, 'issuingCountry'>
  | 'birthPlaceAndDate'
  | 'parents'
  | 'otherField'
  | 'cardTitle'
  | 'passportTitle'
  | 'italianIssuer';

/**
 * Italian, then the three languages of which ICAO 9303 requires one: English, French and Spanish.
 * A phrase such as `nome name` matches a bilingual label whose slash was read as a letter.
 */
export const LABEL_PHRASES: Record<LabelKind, string[]> = {
  surname: ['cognome', 'cognome surname', 'surname', 'last name', 'nom', 'apellidos'],
  givenNames: [
    'nome',
    'nome name',
    'given names',
    'first names',
    'forenames',
    'prenom',
    'prenoms',
    'nombre',
  ],
  birthPlaceAndDate: [
    'luogo e data di nascita',
    'place and date of birth',
    'date and place of birth',
  ],
  birthDate: [
    'data di nascita',
    'date of birth',
    'date de naissance',
    'fecha de nacimiento',
    'nacimiento',
  ],
  birthPlace: ['luogo di nascita', 'place of birth', 'lieu de naissance', 'lugar de nacimiento'],
  sex: ['sesso', 'sex', 'sexe', 'sexo'],
  nationality: ['cittadinanza', 'nationality', 'nacionalidad'],
  issueDate: [
    'emissione',
    'emissione issuing',
    'data di rilascio',
    'issuing',
    'date of issue',
    'date de delivrance',
    'emision',
  ],
  expiryDate: [
    'scadenza',
    'scadenza expiry',
    'data di scadenza',
    'expiry',
    'date of expiry',
    'valid until',
    'date d expiration',
    'validez',
  ],
  documentNumber: [
    'passaporto n',
    'passport no',
    'passport number',
    'document no',
    'document number',
    'card no',
    'card number',
    'identity card no',
    'identity card number',
    'serial number',
  ],
  taxCode: ['codice fiscale', 'fiscal code'],
  parents: [
    'cognome e nome',
    'del padre',
    'della madre',
    'dei genitori',
    'father and mother s',
    'parents',
  ],
  otherField: [
    'comune di',
    'municipality',
    'statura',
    'height',
    'firma del titolare',
    'holder s signature',
    'signature',
    'estremi atto di nascita',
    'indirizzo di residenza',
    'residence',
    'address',
    'adresse',
    'domicilio',
    'authority',
    'issuing authority',
    'issuing state',
    'issuing country',
    'name at birth',
    'nom de naissance',
    'nom d usage',
    'personal no',
    'personal number',
  ],
  cardTitle: ['carta di identita', 'identity card', 'carte nationale d identite', 'identidad'],
  passportTitle: ['passaporto', 'passport', 'passeport', 'pasaporte'],
  italianIssuer: ['repubblica italiana', 'ministero dell interno'],
};
