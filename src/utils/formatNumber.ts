const COUNT_FORMAT = new Intl.NumberFormat('en');

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "1 guest", "1,200 guests". */
export function formatQuantity(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
