/** Returns "1 day" or "2 days". `noun` is singular and has a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
