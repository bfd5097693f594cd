/**
 * Runs in the page. Picks one element for each look of text that is not among `passed`. A look is
 * all that contrast depends on: the text's colour, size and weight, and the paint behind it.
 */
export function findNewLooks(passed: string[]): Map<string, Element> {
    const backings = new Map<Element, string>();
    function backingOf(element: Element | null): string {
        if (!element) return "";
        if (!backings.has(element)) {
            const { backgroundColor, backgroundImage, opacity } = getComputedStyle(element);
            const own = [backgroundColor, backgroundImage, opacity].join();
            const isClear = own === "rgba(0, 0, 0, 0),none,1";
            // A sibling that is laid underneath, as a card's gradient is.
            const underlay = Array.from(element.children)
                .map((child) => getComputedStyle(child))
                .filter(({ position }) => position === "absolute")
                .map((style) => style.backgroundColor + style.backgroundImage);
            backings.set(
                element,
                backingOf(element.parentElement) + (isClear ? "" : own) + underlay,
            );
        }
        return backings.get(element)!;
    }

    function distanceOf(element: Element): number {
        const { x, y } = element.getBoundingClientRect();
        return Math.hypot(x, y - innerHeight / 2);
    }

    const scope =
        Array.from(document.querySelectorAll("[aria-modal=true]")).at(-1) ?? document.body;
    const looks = new Map<string, Element>();
    for (const element of Array.from(scope.querySelectorAll("*"))) {
        const hasText = Array.from(element.childNodes).some(
            (node) => node instanceof Text && node.data.trim() !== "",
        );
        if (!hasText && !element.matches("input, textarea, a")) continue;
        const isExempt = element.closest("[inert], :disabled, [aria-disabled=true]");
        if (isExempt || !element.checkVisibility()) continue;
        const { color, fontSize, fontWeight } = getComputedStyle(element);
        const look = [element.tagName, color, fontSize, fontWeight, backingOf(element)].join();
        if (passed.includes(look)) continue;
        // axe passes over most of what is scrolled out of sight.
        const rival = looks.get(look);
        if (!rival || distanceOf(element) < distanceOf(rival)) looks.set(look, element);
    }
    return looks;
}
