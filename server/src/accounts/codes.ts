import { randomInt } from "node:crypto";
import { CODE_LIFE } from "@mortgage/core/api/limits";
import { waitIsOver } from "../platform/database/waits";
import { Refusal } from "../platform/errors";
import { queueMail } from "../platform/mail";
import type { Services, Tx } from "../platform/services";
import { loadLender } from "./lender";

const WRONG_TRIES = 5;

const WRONG = "That code is wrong or has expired. Check it, or ask for a new one.";
const TRIED_OUT = "After five wrong tries that code no longer works. Ask for a new one.";

export function wrongCode(message = WRONG): Refusal {
    return new Refusal(400, "wrong_code", message, { code: message });
}

/** Mails a new code, which takes the place of any earlier one. */
export async function mailCode(tx: Tx, email: string): Promise<void> {
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    const row = {
        emailHash: tx.cipher.digest(email),
        codeHash: tx.cipher.digest(email, code),
        tries: 0,
        expiresAt: tx.now(CODE_LIFE),
    };
    await tx.db
        .insertInto("signInCodes")
        .values(row)
        .onConflict((clash) => clash.column("emailHash").doUpdateSet(row))
        .execute();
    const { name } = await loadLender(tx.db);
    const text =
        `Your sign-in code is ${code}\n\n` +
        "It works once, for ten minutes. Never share it.\n" +
        "If you did not ask for it, you can ignore this message.\n";
    await queueMail(tx, { to: email, subject: `Your sign-in code for ${name}`, text }, CODE_LIFE);
}

/** Refuses a wrong code and counts the try. Call it outside a transaction, so that the count stays. */
export async function checkCode(services: Services, email: string, code: string): Promise<void> {
    const { db, cipher } = services;
    const given = cipher.digest(email, code);
    const row = await db
        .updateTable("signInCodes")
        .set((eb) => ({
            tries: eb
                .case()
                .when("codeHash", "=", given)
                .then(eb.ref("tries"))
                .else(eb("tries", "+", 1))
                .end(),
        }))
        .where("emailHash", "=", cipher.digest(email))
        .where((eb) => eb.not(waitIsOver(services, "expiresAt", CODE_LIFE)))
        .returning(["codeHash", "tries"])
        .executeTakeFirst();
    if (row && row.tries >= WRONG_TRIES) throw wrongCode(TRIED_OUT);
    if (row?.codeHash !== given) throw wrongCode();
}

/** Uses up a code that `checkCode` passed. Of two who race with it, one is refused. */
export async function spendCode({ db, cipher }: Tx, email: string, code: string): Promise<void> {
    const { numDeletedRows } = await db
        .deleteFrom("signInCodes")
        .where("emailHash", "=", cipher.digest(email))
        .where("codeHash", "=", cipher.digest(email, code))
        .executeTakeFirst();
    if (numDeletedRows === 0n) throw wrongCode();
}
