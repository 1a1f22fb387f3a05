/** Joins the present parts of a metadata line with middle dots. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
