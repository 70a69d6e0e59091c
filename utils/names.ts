import { collapseWhitespace } from './text';

const NAME_SUFFIX_PATTERN = /,? (jr|sr|ii|iii|iv)\.?$/i;
const SURNAME_PARTICLES = new Set(['de', 'del', 'la', 'st.', 'van', 'von']);

function splitName(fullName: string): { givenName: string; surname: string } {
  const words = collapseWhitespace(fullName).replace(NAME_SUFFIX_PATTERN, '').split(' ');
  const [givenName = '', ...laterWords] = words;
  const particleIndex = laterWords.findIndex((word) => SURNAME_PARTICLES.has(word.toLowerCase()));
  const surnameIndex = particleIndex >= 0 ? particleIndex : laterWords.length - 1;
  return { givenName, surname: laterWords.slice(surnameIndex).join(' ') };
}

function getInitial(word: string): string {
  const [firstCharacter = ''] = Array.from(word);
  return firstCharacter.toUpperCase();
}

/** "Marisol Vega" becomes "M. Vega". A single name is returned whole. */
export function formatShortName(fullName: string): string {
  const { givenName, surname } = splitName(fullName);
  return surname ? `${getInitial(givenName)}. ${surname}` : givenName;
}

/** "Marisol Vega" becomes "MV". */
export function formatInitials(fullName: string): string {
  const { givenName, surname } = splitName(fullName);
  return getInitial(givenName) + getInitial(surname);
}
