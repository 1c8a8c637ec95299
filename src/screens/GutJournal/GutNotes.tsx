export function GutNotes(_props: { date: string }) {
  return null;
}
