const SCREEN = "[role=main]";

const lastFocused = new WeakMap<Element, HTMLElement>();

// Not fields: giving one the focus back would raise a phone's keyboard.
addEventListener("focusin", ({ target }) => {
    if (!(target instanceof HTMLElement) || target.matches("input, textarea")) return;
    const screen = target.closest(SCREEN);
    if (screen) lastFocused.set(screen, target);
});

/** Not by its size: a tab that is not chosen keeps its layout. */
function isShowing(element: Element): boolean {
    return !element.closest("[aria-hidden=true]");
}

/** The focus is lost when its element goes, or is on a screen that another covers. */
function focusIfLost(find: () => HTMLElement | null | undefined): void {
    requestAnimationFrame(() => {
        const held = document.activeElement;
        if (held === document.body || !held || !isShowing(held))
            find()?.focus({ preventScroll: true });
    });
}

/** Props for a screen's heading, so that a keyboard or a screen reader starts there. */
export const TAKES_FOCUS: object = {
    tabIndex: -1,
    ref: (heading: HTMLElement | null): void => focusIfLost(() => heading),
};

/** After going back, puts the focus where it was on the screen that now shows. */
export function restoreFocus(): void {
    focusIfLost(() => {
        const showing = Array.from(document.querySelectorAll(SCREEN)).find(isShowing);
        return showing && lastFocused.get(showing);
    });
}
