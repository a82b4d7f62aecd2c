/** The first letters of the first and last words: "Maya Lindgren" gives "ML". */
export const formatInitials = (name: string): string => {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
};
