/** Props for a screen's heading. A phone's navigator moves the screen reader by itself. */
export const TAKES_FOCUS: object = {};

export function restoreFocus(): void {}
