/** Props that let the space bar work a checkbox, radio or switch. Phones need none. */
export function pressOnSpace(_onPress: () => void): object {
    return {};
}
