/** Joins the non-blank `details` into one line: "Class 10 · 18 questions". */
export function joinDetails(
  details: (string | null | undefined | false)[],
  separator = ' · ',
): string {
  return details.filter((detail) => detail && detail.trim()).join(separator);
}
