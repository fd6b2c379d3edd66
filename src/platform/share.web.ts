export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: unknown) => {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    if (!closedByUser) throw error;
  });
  return 'shared';
}
