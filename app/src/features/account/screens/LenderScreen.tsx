import { type Lender, lenderSchema } from "@mortgage/core/api/accounts";
import { USUAL_OPEN_DAYS } from "@mortgage/core/loan/clocks/businessDays";
import { type ReactElement, useMemo } from "react";
import { z } from "zod";
import { useTypedForm } from "@/components/form";
import { setCached } from "@/data/api/cache";
import { type Reply, request } from "@/data/api/client";
import { onceFresh } from "@/data/api/loadable";
import { useApiQuery } from "@/data/api/queries";
import { FormScreen } from "@/features/shell/FormScreen";
import { OthersChangesBanner } from "@/features/shell/OthersChangesBanner";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import { blankLender, LenderFields } from "@/features/welcome/components/LenderFields";

import { OpenDaysFields } from "../components/OpenDaysFields";

const TITLE = "Lender details";
const schema = z.object({ lender: lenderSchema });

type Saved = { lender: Lender; revision: number };

const CHANGES = {
    "lender.name": (name: string) => `The name is now ${name}.`,
    "lender.address": (address: string) => `The address is now ${address}.`,
    "lender.nmls": (nmls: string) => `The NMLS id is now ${nmls}.`,
    "lender.timeZone": (zone: string) => `The time zone is now ${zone}.`,
    "lender.regulator": (regulator: string) => `The regulator is now ${regulator}.`,
    "lender.openDays.weekdays": () => "The open days have changed.",
    "lender.openDays.onHolidays": (isOpen: boolean) =>
        `It is now ${isOpen ? "open" : "closed"} on federal holidays.`,
};

function savedIn({ lender, revision = 0 }: Reply<"GET /lender">): Saved {
    const given = lender ?? blankLender();
    return { lender: { ...given, openDays: given.openDays ?? USUAL_OPEN_DAYS }, revision };
}

function LenderForm({ reply }: { reply: Reply<"GET /lender"> }): ReactElement {
    const saved = useMemo(() => savedIn(reply), [reply]);
    const form = useTypedForm(schema, { lender: saved.lender });
    const others = useOthersChanges(form, saved, CHANGES);

    async function save(typed: { lender: Lender }): Promise<void> {
        const lender = await others.save(
            (baseRevision) => request("PUT /lender", { body: { ...typed.lender, baseRevision } }),
            () => request("GET /lender").then(savedIn),
        );
        setCached("GET /lender", {}, { lender });
    }

    return (
        <FormScreen title={TITLE} form={form} save={save} done="Lender details saved">
            <OthersChangesBanner
                title="The details were changed while you had them open"
                changes={others.changes}
            />
            <LenderFields form={form} />
            <OpenDaysFields form={form} />
        </FormScreen>
    );
}

export default function LenderScreen(): ReactElement {
    const query = useApiQuery("GET /lender", { staleTime: 0 });
    return (
        <QueryScreen title={TITLE} query={onceFresh(query)}>
            {(reply) => <LenderForm reply={reply} />}
        </QueryScreen>
    );
}
