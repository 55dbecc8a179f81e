import { getInitials } from '../../utils/text';

/**
 * The first of "Kenji Sato", "K. Sato" and "Sato" that has at most `maxLength` characters. When none does it
 * returns the last word, for the label to ellipsise.
 */
export function shortenName(name, maxLength) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  if (name.length <= maxLength || otherWords.length === 0) return name;
  const lastWord = otherWords.at(-1);
  const abbreviatedName = `${getInitials(firstWord)}. ${lastWord}`;
  return abbreviatedName.length <= maxLength ? abbreviatedName : lastWord;
}
