const TIMEOUT_MS = 15_000;

/** How both stores answer for an id that is malformed, unknown or long gone. */
const NO_SUCH_SALE = [400, 404, 410];

/** Null when the store knows no such sale. Any other error is no verdict on the receipt. */
export async function askStore(url: string, token: string): Promise<unknown> {
  const response = await fetch(url, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (NO_SUCH_SALE.includes(response.status)) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`${new URL(url).host} answered ${response.status}.`);
  }
  return response.json();
}
