import { inviteKeyIn } from "@mortgage/core/loan/invites";
import { expect } from "vitest";
import { appCode } from "../../secondStep";
import { action, type Actions } from "../walk";
import { redeemAsClient } from "./people";

const SCAN = "POST /invite-links/:key/invite";
const START = "POST /me/second-step/enrolment";
const GIVE_UP = "DELETE /me/second-step/enrolment";

export default {
    "scan a lasting link": action(
        1.5,
        [SCAN, "POST /invites/:code/redeem", "POST /me/invite-link"],
        async (walk) => {
            const host = walk.pick(walk.present("agent", "officer"));
            const { nobody } = walk.server;
            const params = {
                key: inviteKeyIn((await walk.read(host, "GET /me/invite-link")).link)!,
            };
            const { code } = await nobody.call(SCAN, { params });
            const open = (await walk.read(host, "GET /invites")).items;
            expect(open.map((invite) => invite.code)).not.toContain(code);
            if (walk.chance(0.7))
                return redeemAsClient(walk, host, walk.pickUser("borrower"), code);
            await walk.send(host, "POST /me/invite-link");
            const again = await nobody.attempt(SCAN, { params, body: { held: code } });
            expect(again.statusCode).toBe(404);
        },
    ),

    "set up an authenticator app": action(
        0.7,
        [START, GIVE_UP, "PUT /me/second-step"],
        async (walk) => {
            const user = walk.pickUser("officer");
            if (!(await walk.attempt(user, START, {}, ["proof_required"]))) return;
            const { key } = (await walk.read(user, "GET /me/second-step")).enrolment!;
            if (walk.chance(0.3)) return walk.send(user, GIVE_UP);
            await walk.send(user, "PUT /me/second-step", {
                body: { code: appCode(walk.server, key) },
            });
        },
    ),
} satisfies Actions;
