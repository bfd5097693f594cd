/** Props that let the Up and Down keys move through a list's rows. Phones need none. */
export function onArrowKeys(_move: (by: 1 | -1) => void): object {
    return {};
}
