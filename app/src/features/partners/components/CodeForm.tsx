import { inviteCode } from "@mortgage/core/api/partners";
import type { ReactElement } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { TextField, useTypedForm } from "@/components/form";
import { toast } from "@/components/toast";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { redeemCode } from "../redeem";
import { useUser } from "@/data/session/session";
import { wordingOf } from "../inviteWording";

const schema = z.object({ code: inviteCode });

/** Takes an invite code. It asks first if the code would replace a borrower's agent. */
export function CodeForm({ action, hint }: { action: string; hint: string }): ReactElement {
    const { role, agentId } = useUser();
    const form = useTypedForm(schema, { code: "" });
    const refuse = ({ message }: { message: string }): void =>
        form.showError({ message, fields: { code: message } });

    async function use({ code }: { code: string }, key: string): Promise<void> {
        const invite = await request("GET /invites/:code", { params: { code } });
        if (invite.kind === "app") {
            return refuse({ message: "That code only shares the app. It links you to nobody." });
        }
        const { effect, done } = wordingOf(invite, agentId !== null);
        const replaces = agentId && invite.role === role && invite.fromRole === "agent";
        const question = { title: "Change your agent?", message: effect, action: "Change agent" };
        if (replaces && !(await confirm(question))) return;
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
