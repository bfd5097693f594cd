// Nothing is shared into a web page.

export function incomingShare(): null {
    return null;
}

export function forgetIncomingShare(): void {}

export function watchIncomingShares(_look: () => void): () => void {
    return () => {};
}
