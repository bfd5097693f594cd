/**
 * Runs in the page. Lists the text and controls that run off the side, are cut off or spill out of
 * their box, and the words that break in two. A row that scrolls sideways may run off, and text
 * under `testID="excerpt"` may end in an ellipsis.
 */
export function findClipping(): string[] {
    const LONGEST_WORD = 14;
    const LEAST_ROOM = 120;
    const scope =
        Array.from(document.querySelectorAll("[aria-modal=true]")).at(-1) ?? document.body;
    const found = document.documentElement.scrollWidth > innerWidth ? ["the page is too wide"] : [];

    function isCutOff(element: Element): boolean {
        const box = element.getBoundingClientRect();
        let scrolled = false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
            const { overflowX, overflowY } = getComputedStyle(parent);
            if (overflowX === "auto") return false;
            scrolled ||= overflowY === "auto";
            if (overflowX !== "hidden") continue;
            const frame = parent.getBoundingClientRect();
            if (box.left < frame.left - 1 || box.right > frame.right + 1) return true;
            if (!scrolled && (box.top < frame.top - 1 || box.bottom > frame.bottom + 1))
                return true;
        }
        return box.left < -1 || box.right > innerWidth + 1;
    }

    function breaksAWord(text: Text): boolean {
        const range = document.createRange();
        return Array.from(text.data.matchAll(/[\w$][\w,.']*/g)).some(({ 0: word, index }) => {
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            return word.length <= LONGEST_WORD && range.getClientRects().length > 1;
        });
    }

    function faultOf(element: Element): string | undefined {
        const style = getComputedStyle(element);
        const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
        const texts = Array.from(element.childNodes).filter(
            (node): node is Text => node instanceof Text && node.data.trim() !== "",
        );
        if (style.overflowY === "auto" && !element.matches("textarea")) {
            const squeezed = clientHeight < LEAST_ROOM && scrollHeight > clientHeight + 1;
            return squeezed ? "no room to scroll" : undefined;
        }
        const isControl = element.matches("input, textarea, button, a, [role=button]");
        if (texts.length === 0 && !isControl) return undefined;
        if (style.display !== "inline" && isCutOff(element)) return "cut off";
        if (element.matches("textarea") || element.closest("[data-testid=excerpt]")) return;
        const slack = parseFloat(style.fontSize) / 3;
        const spills = scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + slack;
        if (texts.length > 0 && spills) return "does not fit";
        const isAddress = /\S[@/]\S/.test(element.textContent);
        return !isAddress && texts.some(breaksAWord) ? "breaks a word" : undefined;
    }

    for (const element of Array.from(scope.querySelectorAll("*"))) {
        const isHidden = element.closest(
            "[aria-hidden=true], [inert], canvas, [data-testid=toast]",
        );
        const fault = !isHidden && element.checkVisibility() && faultOf(element);
        if (fault)
            found.push(`${fault}: ${(element.textContent || element.outerHTML).slice(0, 80)}`);
    }
    return found;
}
