/** By key, in lower case. */
export type Shortcuts = Record<string, (() => unknown) | false | undefined>;

export const HAS_SHORTCUTS = false as boolean;

/** React Native gives a phone's keys only to a text field. */
export function useShortcuts(_keys: Shortcuts, _layer: "screen" | "sheet" = "screen"): void {}
