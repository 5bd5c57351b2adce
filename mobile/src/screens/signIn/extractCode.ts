export const CODE_LENGTH = 6;

/**
 * Returns the code in typed or pasted `text`. Input after a complete `previousCode` starts a new
 * code, so a wrong one needs no deleting.
 */
export function extractCode(text: string, previousCode: string): string {
  const isAppended = previousCode.length === CODE_LENGTH && text.startsWith(previousCode);
  const newText = isAppended ? text.slice(CODE_LENGTH) : text;
  return newText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
