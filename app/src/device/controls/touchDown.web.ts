/** The web's `onPressIn` waits 50 ms, which is most of a quick tap. */
export function touchDown(onPressIn: (() => void) | undefined): object {
    return { onPointerDown: onPressIn };
}
