import { useState } from 'react';

const FIRST_PAGE_SIZE = 40;

/**
 * The number of rows that a list reads, which restarts when `listKey` changes. Doubling it keeps
 * the total work of a long scroll linear, although every read starts from the first row.
 */
export function useRowLimit(listKey: string): { limit: number; extendLimit: () => void } {
  const [extension, setExtension] = useState({ listKey, limit: FIRST_PAGE_SIZE });
  const limit = extension.listKey === listKey ? extension.limit : FIRST_PAGE_SIZE;
  return { limit, extendLimit: () => setExtension({ listKey, limit: limit * 2 }) };
}
