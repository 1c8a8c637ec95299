const LOOKUP_TIMEOUT_MS = 8000;

export type LookupOutcome<Value> =
  | { status: "answered"; value: Value }
  /** No connection, a timeout, a 5xx or a refusal: the app treats them alike. */
  | { status: "offline" }
  | { status: "cancelled" };

/** Runs one remote lookup within `LOOKUP_TIMEOUT_MS`. Never rejects. */
export async function runLookup<Value>(
  sendRequest: (signal: AbortSignal) => Promise<Value>,
  callerSignal?: AbortSignal,
): Promise<LookupOutcome<Value>> {
  if (callerSignal?.aborted) return { status: "cancelled" };
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, LOOKUP_TIMEOUT_MS);
  callerSignal?.addEventListener("abort", abortRequest);
  try {
    const value = await sendRequest(controller.signal);
    return callerSignal?.aborted ? { status: "cancelled" } : { status: "answered", value };
  } catch {
    return { status: callerSignal?.aborted ? "cancelled" : "offline" };
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener("abort", abortRequest);
  }
}
