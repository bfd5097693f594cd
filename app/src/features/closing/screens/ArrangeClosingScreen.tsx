import { type Closing, closingFields } from "@mortgage/core/api/closing";
import { formatTimeOfDay } from "@mortgage/core/text/times";
import { formatDay } from "@mortgage/core/time/days";
import { type ReactElement, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { DateField, PhoneField, TextField, TimeField, useTypedForm } from "@/components/form";
import { Section } from "@/components/Section";
import { request } from "@/data/api/client";
import { useApiQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { FormScreen } from "@/features/shell/FormScreen";
import { OthersChangesBanner } from "@/features/shell/OthersChangesBanner";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import type { ScreenProps } from "@/navigation/params";
import { ClashNote } from "../components/ClashNote";

const TITLE = "Closing";

function isNow(
    what: string,
    show: (value: string) => string = String,
): (value: string | null) => string {
    return (value) => `${what} is now ${value ? show(value) : "blank"}.`;
}

const CHANGES = {
    closingDate: isNow("The closing date", formatDay),
    time: isNow("The time", formatTimeOfDay),
    place: isNow("The place"),
    bring: isNow("What to bring"),
    fundsDueOn: isNow("The money's day", formatDay),
    fundsDueTime: isNow("The money's time", formatTimeOfDay),
    phone: isNow("The number to call"),
};

/** The officer's own number only stands in for one that is not set. */
function asTyped(closing: Closing): Closing {
    const { place, titleCompany, phone, phoneOwner } = closing;
    return { ...closing, place: place ?? titleCompany ?? "", phone: phoneOwner ? null : phone };
}

function Editor({ loanId, closing }: { loanId: string; closing: Closing }): ReactElement {
    const params = { id: loanId };
    const saved = useMemo(() => asTyped(closing), [closing]);
    const form = useTypedForm(closingFields, saved);
    const others = useOthersChanges(form, saved, CHANGES);
    const closingDate = useWatch({ control: form.control, name: "closingDate" });
    return (
        <FormScreen
            title={TITLE}
            form={form}
            done="Closing saved"
            save={async (fields) => {
                await others.save(
                    (baseRevision) =>
                        request("PUT /loans/:id/closing", {
                            params,
                            body: { ...fields, baseRevision },
                        }),
                    async () => asTyped(await request("GET /loans/:id/closing", { params })),
                );
                await catchUp();
            }}
        >
            <OthersChangesBanner title="Changed meanwhile" changes={others.changes} />
            <DateField calendar form={form} name="closingDate" label="Closing date" />
            <ClashNote loanId={loanId} closingDate={closingDate} />
            <TimeField
                optional
                form={form}
                name="time"
                label="Time"
                hint="Local to the place below."
            />
            <TextField
                optional
                multiline
                form={form}
                name="place"
                label="Place"
                hint="The agent sees the date, time and place."
            />
            <TextField optional multiline form={form} name="bring" label="What to bring" />
            <Section
                title="The money"
                detail="The amount comes from the loan's terms. Never give wire instructions here."
            >
                <DateField
                    calendar
                    optional
                    form={form}
                    name="fundsDueOn"
                    label="Must arrive on"
                    hint="Left blank, it is the closing date."
                />
                <TimeField optional form={form} name="fundsDueTime" label="Must arrive by" />
                <PhoneField
                    optional
                    form={form}
                    name="phone"
                    label="Number to call"
                    hint={`To check wire instructions. ${closing.phone ? "Left blank, it is the loan officer's." : "Give one, since the loan officer's profile has none."}`}
                />
            </Section>
        </FormScreen>
    );
}

export default function ArrangeClosingScreen({
    loanId,
}: ScreenProps<"ArrangeClosing">): ReactElement {
    const query = useApiQuery("GET /loans/:id/closing", { params: { id: loanId } });
    return (
        <QueryScreen title={TITLE} query={query}>
            {(closing) => <Editor loanId={loanId} closing={closing} />}
        </QueryScreen>
    );
}
