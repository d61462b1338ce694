/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}

/** The first letters of the first and the last word. */
export function getInitials(name: string) {
  const letters = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
