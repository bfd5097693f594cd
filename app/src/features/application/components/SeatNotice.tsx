import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { answersOf, drafts } from "../storage/drafts";

function dismiss(): void {
    void drafts.update((draft) => ({ ...draft, notice: undefined }));
}

/** Says why the co-borrower's pages have gone from this phone. */
export function SeatNotice(): ReactElement | null {
    const notice = drafts.useStore(({ value }) => value.notice);
    const name = drafts.useStore(
        ({ value }) => notice && answersOf(value).people?.coBorrower?.firstName,
    );
    if (!notice || notice === "takenOff") return null;
    const signedIn = `${name || "The co-borrower"} has signed in`;
    const [title, message] = {
        joined: [signedIn, "From now on, each of you fills in and signs their own part."],
        overruled: [
            signedIn,
            "Only they can change their part now, so what you last typed for them was not saved. Your own answers are kept.",
        ],
        left: [
            "The co-borrower is off this application",
            "Their part went with them. Check that the accounts and debts that remain are yours.",
        ],
    }[notice];
    return (
        <Banner tone="warn" {...{ title, message }} action={{ label: "OK", onPress: dismiss }} />
    );
}
