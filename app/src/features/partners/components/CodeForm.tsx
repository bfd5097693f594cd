import { inviteCode } from "@mortgage/core/api/partners";
import { accountMay } from "@mortgage/core/loan/rights";
import Handshake from "lucide-react-native/icons/handshake";
import { type ReactElement, useRef } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { TextField, useTypedForm } from "@/components/form";
import { toast } from "@/components/toast";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { redeemCode } from "../redeem";
import { useUser } from "@/data/session/session";
import { isMeantFor, wordingOf } from "../inviteWording";

const schema = z.object({ code: inviteCode });

/** Takes an invite code. It asks first if the code would replace a borrower's agent. */
export function CodeForm({ action, hint }: { action: string; hint: string }): ReactElement {
    const user = useUser();
    const agreed = useRef(new Map<string, string>());
    const form = useTypedForm(schema, { code: "" });
    const refuse = ({ message }: { message: string }): void =>
        form.showError({ message, fields: { code: message } });

    /** Gives what to say once the code is used, or nothing if it is not to be. */
    async function check(code: string): Promise<string | void> {
        const invite = await request("GET /invites/:code", { params: { code } });
        if (invite.kind === "app") {
            return refuse({ message: "That code only shares the app. It links you to nobody." });
        }
        const { effect, done } = wordingOf(invite, user.agentId !== null);
        const fromAgent = accountMay({ role: invite.fromRole }, "refer");
        const replaces = user.agentId && fromAgent && isMeantFor(invite, user);
        const question = {
            title: "Change your agent?",
            message: effect,
            action: "Change agent",
            icon: Handshake,
        };
        if (!replaces || (await confirm(question))) return done;
    }

    async function use({ code }: { code: string }, key: string): Promise<void> {
        // A retry is not checked again: after a lost reply it would find the code used.
        const done = agreed.current.get(key) ?? (await check(code));
        if (!done) return;
        agreed.current.set(key, done);
        await redeemCode(code, key);
        form.reset();
        toast(done);
    }
    const using = useAction(use, { onError: refuse });
    const submit = form.submit(using.run);

    return (
        <>
            <TextField
                form={form}
                name="code"
                label="Invite code"
                hint={hint}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
                onDone={submit}
            />
            <Button label={action} busy={using.pending} disabled={!using.online} onPress={submit} />
        </>
    );
}
