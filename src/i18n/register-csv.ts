import type { TFunction } from 'i18next';
import { formatTextCell, serializeCsv } from '../domain/csv';
import type { Language } from '../domain/languages';
import { getCurrentDocument } from '../domain/member';
import type { Member } from '../types/api';
import {
  type Column,
  listDocumentColumns,
  listEnrolmentColumns,
  listPersonColumns,
} from './member-columns';

function formatCell(column: Column<Member>, member: Member): string {
  const value = column.getValue(member);
  return column.isNumeric ? value : formatTextCell(value);
}

export function buildRegisterCsv(t: TFunction, language: Language, members: Member[]): string {
  const currentDocumentColumns = listDocumentColumns(t, language).map(column => ({
    ...column,
    getValue: (member: Member) => column.getValue(getCurrentDocument(member)),
  }));
  const columns = [
    ...listPersonColumns(t, language),
    ...currentDocumentColumns,
    ...listEnrolmentColumns(t),
  ];
  const rows = members.map(member => columns.map(column => formatCell(column, member)));
  return serializeCsv([columns.map(column => column.label), ...rows]);
}
