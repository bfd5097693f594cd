/** A phone has them already: app.config.ts builds them in. */
export function loadFonts(): void {}
