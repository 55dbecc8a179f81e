export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  // Array.from splits by code point, so a character outside the BMP stays whole.
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Tests whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Joins the non-empty values with a middle dot. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Keeps a date or a date range on one line, with no-break spaces and a word joiner after the dash. */
export function preventWrapping(text) {
  return text.replace(/ /g, '\u00a0').replace(/–/g, '–\u2060');
}
