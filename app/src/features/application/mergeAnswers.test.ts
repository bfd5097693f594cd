import { mergeAnswers } from "./mergeAnswers";

const [a, b, c] = ["a", "b", "c"].map((id) => ({ id, balance: 1, payment: 1 }));

test.each([
    [
        "different fields of one card",
        [{ ...a, balance: 2 }, b],
        [{ ...a, payment: 3 }, b],
        [{ id: "a", balance: 2, payment: 3 }, b],
    ],
    ["one field", [{ ...a, balance: 2 }, b], [{ ...a, balance: 3 }, b], [{ ...a, balance: 2 }, b]],
    [
        "their removal and my edit of another",
        [a, { ...b, balance: 2 }],
        [b],
        [{ ...b, balance: 2 }],
    ],
    [
        "their removal of the card that I edit",
        [a, { ...b, balance: 2 }],
        [a],
        [a, { ...b, balance: 2 }],
    ],
    ["my removal and their new card", [b], [a, b, c], [b, c]],
    [
        "an answer that I clear",
        [{ id: "a", balance: 1 }, b],
        [a, b, c],
        [{ id: "a", balance: 1 }, b, c],
    ],
])("%s", (_, mine, theirs, both) => {
    expect(mergeAnswers({ debts: [a, b] }, { debts: mine }, { debts: theirs })).toEqual({
        debts: both,
    });
});
