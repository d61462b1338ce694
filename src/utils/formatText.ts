const MAX_SUMMARIZED_NAME_COUNT = 2;

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}

/** "Press, Crew and 3 more". */
export function summarizeNames(names: readonly string[]) {
  const shownNames = names.slice(0, MAX_SUMMARIZED_NAME_COUNT);
  const omittedCount = names.length - shownNames.length;
  return omittedCount > 0
    ? `${shownNames.join(', ')} and ${omittedCount} more`
    : shownNames.join(' and ');
}

/** The first letters of the first and the last word. */
export function getInitials(name: string) {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
