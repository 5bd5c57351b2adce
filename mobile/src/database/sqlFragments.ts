/** The right side of `IN` for a list of any length, bound as one JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
