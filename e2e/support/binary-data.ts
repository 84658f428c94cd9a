// No token or id has 1,000 characters. A photo has tens of thousands.
const BASE64_OR_HEX = /[\w+/=-]{1000,}/;
const JSON_BYTES = /[\d,:"\\]{1000,}/;
// Bytes that are not UTF-8 decode to the replacement character.
const RAW_BYTES = /\uFFFD+/;

const BINARY_DATA_PATTERN = new RegExp(
  [BASE64_OR_HEX, JSON_BYTES, RAW_BYTES].map(pattern => pattern.source).join('|'),
  'g',
);

/** Returns each distinct part of `text` that could encode an image, in any file format. */
export function findBinaryData(text: string): string[] {
  return [...new Set(text.match(BINARY_DATA_PATTERN))];
}

/** PostgreSQL's XML output breaks base64 into lines that end with CRLF. */
export function joinBase64Lines(xml: string): string {
  return xml.replaceAll('\r\n', '');
}
