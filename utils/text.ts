import { formatInteger } from './numbers';

/** Trims `text` and reduces each run of whitespace, non-breaking spaces included, to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** "1 axle", "1,200 jobs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "TX", "TX and NM", "width, height and length". */
export function formatList(items: readonly string[], conjunction = 'and'): string {
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Joins the parts that are present: "Pecos Basin Drilling · T-410". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const PUNCTUATION_PATTERN = /[-–—#.,'’]/g;

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '')
    .toLowerCase();
}

/** True when `text` has every word of `searchText`, ignoring case, accents and punctuation. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
