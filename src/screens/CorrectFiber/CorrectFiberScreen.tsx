export function CorrectFiberScreen() {
  return null;
}
