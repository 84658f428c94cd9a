export const SIGN_IN_CODE_LENGTH = 24;

/**
 * Accepts a code with any separators, or the whole shared message, which ends in `: <code>`.
 * The server resolves the case and the look-alike characters O/0 and I/L/1.
 */
export function extractSignInCode(text: string): string {
  return text.slice(text.lastIndexOf(':') + 1).replace(/[^0-9a-z]/gi, '');
}

/** Returns groups of four characters, separated by spaces. */
export function formatSignInCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
