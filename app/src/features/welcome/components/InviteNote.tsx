import type { UseQueryResult } from "@tanstack/react-query";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import type { Reply } from "@/data/api/client";
import { useApiQuery } from "@/data/api/queries";

const PROMISES = {
    client: "Sign in, and you will be connected.",
    agent: "Sign in to ask to be their partner.",
    coBorrower: "Sign in with the address that the invite was sent to, and join the loan.",
    app: "Sign in to get started.",
};

export function useInvitePreview(code = ""): UseQueryResult<Reply<"GET /invites/:code">> {
    return useApiQuery("GET /invites/:code", { params: { code }, enabled: code !== "" });
}

export function InviteNote({ code }: { code: string }): ReactElement | null {
    const { data, error } = useInvitePreview(code);
    // A reload after a lost reply finds it used, by this very person.
    if (!data && error && !error.temporary) {
        return error.code === "invite_used" ? (
            <Banner
                icon={Ticket}
                title={error.message}
                message="If you joined by it, just sign in."
            />
        ) : (
            <Banner tone="warn" title={error.message} message="You can still sign in without it." />
        );
    }
    if (!data) return null;
    return (
        <Banner
            icon={Ticket}
            title={`${data.fromName} invited you`}
            message={PROMISES[data.kind]}
        />
    );
}
