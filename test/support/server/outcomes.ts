/** "ok", or the reason for which the call was refused. Any other error stays one. */
export const outcomeOf = call =>
  call.then(
    () => 'ok',
    error => error.reason ?? Promise.reject(error),
  );

/** Makes the calls at the same moment, and gives their outcomes, sorted. */
export async function outcomesAtOnce(times, call) {
  const calls = Array.from({ length: times }, (_, index) => call(index));
  return (await Promise.all(calls.map(outcomeOf))).sort();
}

/** Checks the balance, that the ledger sums to it, and which rows a debrief has. */
export async function expectBooks(account, credits, debrief?, reasons = []) {
  const ledger = await account.all('creditLedger');
  expect(await account.credits()).toBe(credits);
  expect(ledger.reduce((sum, row) => sum + row.delta, 0)).toBe(credits);
  const rows = ledger.filter(row => row.refId === debrief?.id);
  expect(rows.map(row => row.reason).sort()).toEqual(reasons);
}

export const CHARGED = ['debrief'];
export const REFUNDED = ['debrief', 'refund_failed'];
