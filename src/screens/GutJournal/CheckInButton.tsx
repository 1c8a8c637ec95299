export function CheckInButton(_props: { date: string }) {
  return null;
}
