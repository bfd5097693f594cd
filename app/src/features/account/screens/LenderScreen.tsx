import { type Lender, lenderSchema } from "@mortgage/core/api/accounts";
import { USUAL_OPEN_DAYS } from "@mortgage/core/loan/clocks/businessDays";
import type { ReactElement } from "react";
import { z } from "zod";
import { useTypedForm } from "@/components/form";
import { setCached } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { useApiQuery } from "@/data/api/queries";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen } from "@/features/shell/StackScreen";
import { blankLender, LenderFields } from "@/features/welcome/components/LenderFields";

import { OpenDaysFields } from "../components/OpenDaysFields";

const TITLE = "Lender details";
const schema = z.object({ lender: lenderSchema });

async function save({ lender: body }: { lender: Lender }): Promise<void> {
    setCached("GET /lender", {}, { lender: await request("PUT /lender", { body }) });
}

function LenderForm({ lender }: { lender: Lender | null }): ReactElement {
    const form = useTypedForm(schema, {
        lender: { ...(lender ?? blankLender()), openDays: lender?.openDays ?? USUAL_OPEN_DAYS },
    });
    return (
        <FormScreen title={TITLE} form={form} save={save} done="Lender details saved">
            <LenderFields form={form} />
            <OpenDaysFields form={form} />
        </FormScreen>
    );
}

export default function LenderScreen(): ReactElement {
    // The form starts from what it is first given, which must not be a stale copy.
    const query = useApiQuery("GET /lender", { staleTime: 0 });
    const fresh = query.isFetchedAfterMount ? query.data : undefined;
    return (
        <QueryScreen title={TITLE} query={{ ...query, data: fresh }}>
            {({ lender }) => <LenderForm lender={lender} />}
        </QueryScreen>
    );
}
