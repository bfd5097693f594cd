import {
    lockSchema,
    reasonSchema,
    type RecordedTerms,
    type TermsReply,
} from "@mortgage/core/api/terms";
import { formatPricing, isSamePricing } from "@mortgage/core/finance/terms/lock";
import { formatDay, shiftDay } from "@mortgage/core/time/days";
import { type ReactElement, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { Columns } from "@/components/Columns";
import {
    DateField,
    DecimalField,
    FormError,
    PercentField,
    TextField,
    useTypedForm,
} from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useSeen } from "@/data/api/useSeen";

export interface LockProps {
    loanId: string;
    reply: TermsReply;
    recorded: RecordedTerms;
}

type SheetProps = LockProps & { onClose: () => void };

const LOCK_DAYS = [15, 30, 45, 60];
const EXTRA_DAYS = [7, 15, 30];

export function LockSheet({ loanId, reply, recorded, onClose }: SheetProps): ReactElement {
    const { terms, request, summary } = recorded;
    const heldTo = summary.lockState === "locked" ? summary.lockEndsOn : null;
    const [seen, seeAgain] = useSeen({ baseRevision: reply.revision, askedAt: request?.askedAt });
    const [openedWith] = useState(terms);
    const form = useTypedForm(lockSchema, {
        ...{ rate: terms.rate, points: terms.points },
        ...{ endsOn: heldTo ?? "", lockChangeReason: "" },
    });
    const { isDirty } = useFormState({ control: form.control });
    const [rate, points, endsOn] = useWatch({
        control: form.control,
        name: ["rate", "points", "endsOn"],
    });
    const isChange =
        heldTo &&
        (!isSamePricing(terms, { rate, points: points ?? 0 }) || (endsOn && endsOn < heldTo));
    const lock = useApiMutation("PUT /loans/:id/lock", {
        onError(error) {
            form.showError(error);
            seeAgain(error);
        },
        onSuccess() {
            toast(heldTo ? "Lock saved" : "Rate locked");
            onClose();
        },
    });
    const lengths = (heldTo ? EXTRA_DAYS : LOCK_DAYS).map((days) => ({
        value: shiftDay(heldTo ?? reply.today, days),
        label: `${heldTo ? "+" : ""}${days} days`,
    }));
    const { fundingDate } = reply.basis;
    return (
        <Sheet
            open
            onClose={onClose}
            dirty={isDirty}
            title={heldTo ? "Extend or change the lock" : "Lock the rate"}
            detail={request ? `${request.name} asked for ${formatPricing(request)}.` : undefined}
        >
            {!isSamePricing(terms, openedWith) && (
                <Banner tone="warn" message={`The terms now say ${formatPricing(terms)}.`} />
            )}
            <Columns least={110}>
                <PercentField form={form} name="rate" label="Rate" />
                <DecimalField form={form} name="points" label="Points" />
            </Columns>
            <Chips
                label="Usual lengths"
                options={lengths}
                value={endsOn}
                onChange={(day) => {
                    form.setValue("endsOn", day, { shouldDirty: true });
                    form.recheck("endsOn", "change");
                }}
            />
            <DateField
                calendar
                form={form}
                name="endsOn"
                label="Last day"
                hint={fundingDate ? `The loan is to be funded ${formatDay(fundingDate)}.` : ""}
            />
            {isChange ? (
                <TextField
                    form={form}
                    name="lockChangeReason"
                    label="Why the lock changes"
                    hint="The borrower reads this."
                />
            ) : null}
            <FormError form={form} />
            <Button
                size="large"
                label={heldTo ? "Save the lock" : "Lock it"}
                busy={lock.pending}
                disabled={!lock.online}
                onPress={form.submit((body) =>
                    lock.run({ params: { id: loanId }, body: { points: 0, ...body, ...seen } }),
                )}
            />
        </Sheet>
    );
}

const REFUSALS = {
    decline: {
        route: "POST /loans/:id/lock-request/decline",
        ...{ title: "Decline to lock", action: "Decline the request", done: "Request declined" },
    },
    release: {
        route: "POST /loans/:id/lock/release",
        ...{ title: "Let the rate float", action: "Release the lock", done: "The rate now floats" },
    },
} as const;

export function ReasonSheet({
    kind,
    loanId,
    reply,
    onClose,
}: SheetProps & { kind: keyof typeof REFUSALS }): ReactElement {
    const { route, title, action, done } = REFUSALS[kind];
    const form = useTypedForm(reasonSchema, { reason: "" });
    const { isDirty } = useFormState({ control: form.control });
    const [seen, seeAgain] = useSeen({ baseRevision: reply.revision });
    const refuse = useApiMutation(route, {
        onError(error) {
            form.showError(error);
            seeAgain(error);
        },
        onSuccess() {
            toast(done);
            onClose();
        },
    });
    return (
        <Sheet open onClose={onClose} dirty={isDirty} title={title}>
            <TextField form={form} name="reason" label="Reason" hint="The borrower reads this." />
            <FormError form={form} />
            <Button
                size="large"
                label={action}
                busy={refuse.pending}
                disabled={!refuse.online}
                onPress={form.submit((typed) =>
                    refuse.run({ params: { id: loanId }, body: { ...typed, ...seen } }),
                )}
            />
        </Sheet>
    );
}
