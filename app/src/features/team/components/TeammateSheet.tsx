import { type PlacedTeammate, teammateDays } from "@mortgage/core/api/team";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DateField, FormError, RadioField, useTypedForm } from "@/components/form";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { request } from "@/data/api/client";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { optionOf } from "../wording";

const schema = teammateDays.safeExtend({ userId: z.string("Choose a colleague") });

interface TeammateSheetProps {
    /** A new one if left out. */
    teammate?: PlacedTeammate;
    loanId?: string;
    finished?: boolean;
    /** Those who cannot be added again. */
    taken: string[];
    onClose: () => void;
}

function place(
    id: string | undefined,
    { userId, ...body }: z.output<typeof schema>,
): Promise<unknown> {
    return id
        ? request("PUT /loans/:id/teammates/:userId", { params: { id, userId }, body })
        : request("PUT /me/teammates/:userId", { params: { userId }, body });
}

function takeOff(id: string | undefined, userId: string): Promise<unknown> {
    return id
        ? request("DELETE /loans/:id/teammates/:userId", { params: { id, userId } })
        : request("DELETE /me/teammates/:userId", { params: { userId } });
}

export function TeammateSheet({
    teammate,
    loanId,
    finished,
    onClose,
    ...props
}: TeammateSheetProps): ReactElement {
    const staff = useApiQuery("GET /officers");
    // As it opened, so that the choice stays while it is being saved.
    const [taken] = useState(props.taken);
    const { id: userId, startsOn = null, endsOn = null } = teammate ?? {};
    const form = useTypedForm(schema, { userId, startsOn, endsOn });
    const { isDirty } = useFormState({ control: form.control });
    const effects = (words: string): { onError: typeof form.showError; onSuccess: () => void } => ({
        onError: form.showError,
        onSuccess() {
            void catchUp();
            toast(words);
            onClose();
        },
    });
    const saving = useAction(
        (values: z.output<typeof schema>) => place(loanId, values),
        effects(teammate ? "Days saved" : "Teammate added"),
    );
    const removing = useAction((id: string) => takeOff(loanId, id), effects("Teammate taken off"));
    const which = loanId ? "this loan" : "all your loans";
    const days = (
        <>
            <DateField
                calendar
                optional
                form={form}
                name="startsOn"
                label="First day"
                hint="Blank starts now."
            />
            <DateField
                calendar
                optional
                form={form}
                name="endsOn"
                label="Last day"
                hint="Blank has no end. Days follow the lender's time zone."
            />
            <FormError form={form} />
            <Button
                size="large"
                label={teammate ? "Save days" : "Add teammate"}
                busy={saving.pending}
                disabled={!saving.online}
                onPress={form.submit(saving.run)}
            />
        </>
    );
    return (
        <Sheet
            open
            title={teammate?.name ?? "Add a teammate"}
            detail={`A teammate works on ${which} under their own name, and sees all that you do, SSNs included.`}
            dirty={isDirty}
            onClose={onClose}
        >
            {teammate ? (
                <>
                    {finished ? <FormError form={form} /> : days}
                    <Button
                        danger
                        kind="text"
                        label={`Take off ${which}`}
                        busy={removing.pending}
                        disabled={!removing.online}
                        onPress={() => removing.run(teammate.id)}
                    />
                </>
            ) : (
                <QueryView query={staff}>
                    {({ items }) => {
                        const options = items.filter(({ id }) => !taken.includes(id)).map(optionOf);
                        return options.length === 0 ? (
                            <Banner message="There is no other colleague to add. Staff are added under More, Team." />
                        ) : (
                            <>
                                <RadioField
                                    form={form}
                                    name="userId"
                                    label="Colleague"
                                    options={options}
                                />
                                {days}
                            </>
                        );
                    }}
                </QueryView>
            )}
        </Sheet>
    );
}
