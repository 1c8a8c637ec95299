export function StoolButton(_props: { date: string }) {
  return null;
}
