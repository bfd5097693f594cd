import { expect, test } from "vitest";
import { isSameMailbox } from "./mailbox";

test.each([
    ["avery@example.com", "Avery+noor@example.com", true],
    ["avery.stone@gmail.com", "averys.tone+x@googlemail.com", true],
    ["avery@icloud.com", "avery@me.com", true],
    ["avery.stone@example.com", "averystone@example.com", false],
    ["avery@example.com", "avery@example.org", false],
])("%s and %s are one mailbox: %s", (one, other, same) => {
    expect(isSameMailbox(one, other)).toBe(same);
});
