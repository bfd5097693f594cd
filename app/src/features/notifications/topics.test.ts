import type { Notification } from "@mortgage/core/api/notifications";
import { destinationOf } from "./topics";

test.each([
    ["client", "agent", "Clients"],
    ["client", "officer", "Partners"],
    ["partner", "agent", "Partner"],
] as const)("a %s notification takes an %s to %s, whatever its words", (type, role, screen) => {
    const notification = { type, refId: "1", loanId: null, title: "Any words" } as Notification;
    expect(destinationOf(notification, role)).toEqual([screen]);
});

test("an amendment's notice opens the changes, and another update the loan", () => {
    const screens = ["amendment", "loan"].map(
        (refId) =>
            destinationOf(
                { type: "milestone", refId, loanId: "loan" } as Notification,
                "borrower",
            )[0],
    );
    expect(screens).toEqual(["ApplicationCopy", "LoanHome"]);
});
