import { inviteCode } from "@mortgage/core/api/partners";
import { accountMay } from "@mortgage/core/loan/rights";
import Handshake from "lucide-react-native/icons/handshake";
import { type ReactElement, useRef } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { TextField, useTypedForm } from "@/components/form";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { type Acceptance, acceptInvite, askAboutOfficer } from "../acceptInvite";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { isMeantFor, wordingOf } from "../inviteWording";

const schema = z.object({ code: inviteCode });

interface CodeFormProps {
    action: string;
    hint: string;
    /** There is someone to replace, so it is not the screen's main action. */
    quiet: boolean;
}

/** Takes an invite code. It asks first if the code would replace a borrower's agent or officer. */
export function CodeForm({ action, hint, quiet }: CodeFormProps): ReactElement {
    const user = useUser();
    const whenInFront = useWhenInFront();
    const agreed = useRef(new Map<string, Acceptance>());
    const form = useTypedForm(schema, { code: "" });
    const refuse = ({ message }: { message: string }): void =>
        form.showError({ message, fields: { code: message } });

    /** Gives nothing if the code is not to be used. */
    async function check(code: string): Promise<Acceptance | void> {
        const invite = await request("GET /me/invites/:code", { params: { code } });
        // The server refuses it in its own words.
        if (invite.joined) return { code, invite };
        const { loanId } = invite;
        if (loanId) return whenInFront(() => navigate("Join", { loanId }));
        if (invite.kind === "app") {
            return refuse({ message: "That code only shares the app. It links you to nobody." });
        }
        const fromAgent = accountMay({ role: invite.fromRole }, "refer");
        const replaces = user.agentId && fromAgent && isMeantFor(invite, user);
        const question = {
            title: "Change your agent?",
            message: wordingOf(invite, true).effect,
            action: "Change agent",
            icon: Handshake,
        };
        if (!replaces || (await confirm(question))) return askAboutOfficer(code, invite);
    }

    async function use({ code }: { code: string }, key: string): Promise<void> {
        // A retry after a lost reply does not ask again.
        const acceptance = agreed.current.get(key) ?? (await check(code));
        if (!acceptance) return;
        agreed.current.set(key, acceptance);
        await acceptInvite(acceptance, key);
        form.reset();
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
            <Button
                kind={quiet ? "tinted" : "primary"}
                label={action}
                busy={using.pending}
                disabled={!using.online}
                onPress={submit}
            />
        </>
    );
}
