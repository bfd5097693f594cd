/** A browser is handed bytes, so it keeps no copies. */
export function forgetPlainCopies(): void {}
