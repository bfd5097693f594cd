import { segmentsOf } from "./geometry";

test.each([
    ["leave a gap after each part", [3, 1], [0, 73, 75, 23]],
    ["close up around a single part", [0, 5], [0, 0, 0, 100]],
    ["keep a sliver in sight", [98, 2], [0, 96, 98, 1]],
    ["are empty with nothing to show", [0, NaN, -4], [0, 0, 0, 0, 0, 0]],
])("a ring's segments %s", (_, values, expected) => {
    const segments = segmentsOf(values, 100, 2);
    expect(segments.flatMap(({ start, length }) => [start, length])).toEqual(expected);
});
