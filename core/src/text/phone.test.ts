import { expect, test } from "vitest";
import { phone } from "../api/fields";
import { formatPhone, phoneLink } from "./phone";

test.each([
    "(512) 555-0188 ext. 204",
    "+1 512.555.0188, Ext: 204",
    "512-555-0188 x204",
    "5125550188#204",
    "5125550188,,204",
    "5125550188;204",
    "512 555 0188 (extension 204)",
])("%s is kept, shown and dialled with its extension", (typed) => {
    const kept = phone.parse(typed);
    expect([kept, formatPhone(kept), phoneLink(kept)]).toEqual([
        "5125550188x204",
        "(512) 555-0188 ext. 204",
        "tel:+15125550188,204",
    ]);
});

test.each([
    "512 555 0188 204",
    "512 555 0188 ext.",
    "555-0188 x204",
    "+44 20 7946 0958",
    "+65 6123 4567",
])("%s is refused", (typed) => expect(phone.safeParse(typed).success).toBe(false));
