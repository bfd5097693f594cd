import { spellingsOf } from "@mortgage/core/listings/places";
import type { Cipher } from "../platform/cipher";
import type { Db } from "../platform/database/types";
import type { LoanRow } from "./tables";

type Sealed = Pick<LoanRow, "id" | "sealed">;

const LOANS_AT_ONCE = 500;

/** The application's property. An agent may not learn it. */
export function addressOf(cipher: Cipher, { id, sealed }: Sealed): string | null {
    return sealed ? cipher.open<string>(sealed, id) : null;
}

/** What a search compares in place of the address: a digest of each beginning of each word. */
export function addressDigests(cipher: Cipher, address: string | null): string {
    const beginnings = spellingsOf(address ?? "").flatMap((word) =>
        Array.from({ length: word.length }, (_, last) => word.slice(0, last + 1)),
    );
    // Sorted, so that their order does not tell which belong to one word.
    return [...new Set(beginnings)]
        .map((beginning) => cipher.searchDigest(beginning))
        .sort()
        .join(" ");
}

/** For a new key. An address that does not open is no longer found. */
export async function redigestAddresses(db: Db, cipher: Cipher): Promise<void> {
    const loans = db.selectFrom("loans").select(["id", "sealed"]).where("sealed", "is not", null);
    for (let last: string | undefined = ""; last !== undefined;) {
        const some: Sealed[] = await loans
            .where("id", ">", last)
            .orderBy("id")
            .limit(LOANS_AT_ONCE)
            .execute();
        for (const loan of some) {
            let address: string | null;
            try {
                address = addressOf(cipher, loan);
            } catch {
                address = null;
            }
            await db
                .updateTable("loanMembers")
                .set({ searchAddress: addressDigests(cipher, address) })
                .where("loanId", "=", loan.id)
                .where("searchAddress", "!=", "")
                .execute();
        }
        last = some.at(-1)?.id;
    }
}
