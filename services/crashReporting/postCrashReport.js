const REQUEST_TIMEOUT_MS = 10000;

/** POSTs `report` as JSON. Resolves on any HTTP response; rejects on a network failure or timeout. */
export async function postCrashReport(url, report) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  try {
    await fetch(url, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(report),
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timeoutId);
  }
}
