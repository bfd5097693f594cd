/** Props that have a Pressable call back as soon as a finger is on it. */
export function touchDown(onPressIn: (() => void) | undefined): object {
    return { onPressIn };
}
