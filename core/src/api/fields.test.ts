import { expect, test } from "vitest";
import { signInCode } from "./accounts";
import { authenticatorCode } from "./secondStep";
import { consentFields } from "./signing";

test.each(["123456", " 123 456\n", "123\u2013456", "１２３４５６", "\u202a123456\u202c"])(
    "every kind of code is read from %j",
    (typed) => {
        for (const code of [signInCode, authenticatorCode, consentFields.shape.code])
            expect(code.parse(typed)).toBe("123456");
    },
);
