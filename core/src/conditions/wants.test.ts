import { expect, test } from "vitest";
import { TEMPLATES } from "./templates";
import { wantsOf } from "./wants";

test("a contract that release 0.1.0 asked for is still wanted in the borrower's name", () => {
    const asked = { ...TEMPLATES.contract, template: "contract", note: null } as const;
    const detail =
        "Signed by you and the seller, with any addenda. It confirms the price and the closing date.";
    expect(wantsOf({ ...asked, detail }, [])).toEqual(wantsOf(asked, []));
    expect(wantsOf(asked, [])).toMatchObject({ whose: "borrower" });
});
