import { outsideDisclosure } from "@mortgage/core/api/disclosures";
import { day } from "@mortgage/core/api/fields";
import type { Signing } from "@mortgage/core/api/signing";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { WHO } from "@mortgage/core/loan/application/steps";
import { DISCLOSURE_KINDS } from "@mortgage/core/loan/clocks/disclosures";
import { formatDay } from "@mortgage/core/time/days";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ChipsField, DateField, FormError, SwitchField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useAction } from "@/data/api/mutations";
import { catchUp } from "@/data/changes/channel";
import { BeforeSending, useChangedSince } from "@/features/terms/components/WithDisclosures";
import { paperRecorder } from "../recordPaper";
import { borrowerOptions, hasSent, RESTART_WORDS } from "../wording";

interface PaperProps {
    loanId: string;
    signing: Signing;
    onClose: () => void;
}

const SCHEMA = outsideDisclosure.extend({ who: z.enum([...WHO, "both"]) });
const KINDS = DISCLOSURE_KINDS.map((value) => ({ value, label: NOTICE_NAMES[value] }));
const WAYS = [
    { value: "hand", label: "By hand" },
    { value: "mail", label: "By mail" },
] as const;

function PaperForm({ loanId, signing, onClose }: PaperProps): ReactElement {
    const { today, appliedOn, borrowers, sendings } = signing;
    const owed = sendings.find(({ recipients }) => recipients.some(({ needsPaper }) => needsPaper));
    const lacking = owed?.recipients.filter(({ needsPaper }) => needsPaper) ?? [];
    const form = useTypedForm(SCHEMA, {
        kind:
            DISCLOSURE_KINDS.find((each) => each === owed?.kind) ??
            DISCLOSURE_KINDS[hasSent(signing, "loan_estimate") ? 1 : 0],
        who: lacking.length === 1 ? lacking[0].who : "both",
        sentOn: today,
        restartsWait: false,
        hasTodaysTerms: false,
    });
    const [kind, to, typedDay, isAsToday] = useWatch({
        control: form.control,
        name: ["kind", "who", "sentOn", "hasTodaysTerms"],
    });
    const sentOn = day.safeParse(typedDay).data ?? today;
    // A paper copy has its original's figures, and restarts the wait if that does.
    const original = sendings.find(
        (each) =>
            each.kind === kind &&
            each.sentOn <= sentOn &&
            each.recipients.some(
                ({ who, needsPaper }) => needsPaper && [who, "both"].includes(to!),
            ),
    );
    const mayRestart = kind === "closing_disclosure" && hasSent(signing, kind) && !original;
    const earlierDay = sentOn < today ? sentOn : undefined;
    const asksWhichTerms = useChangedSince(loanId, earlierDay) && !original;
    const [recordOnce] = useState(() => paperRecorder(loanId));
    const record = useAction(recordOnce, {
        onError: form.showError,
        onSuccess() {
            void catchUp();
            onClose();
            toast("Recorded");
        },
    });

    async function save({ who, restartsWait, ...given }: z.output<typeof SCHEMA>): Promise<void> {
        const sure =
            !appliedOn ||
            given.sentOn >= appliedOn ||
            (await confirm({
                title: "Before the application?",
                message: `${formatDay(given.sentOn)} is before it was submitted on ${formatDay(appliedOn)}. The waiting periods will run from the day that you record.`,
                action: "That day is right",
                cancel: "Change the day",
            }));
        const body = {
            ...given,
            who: who === "both" ? undefined : who,
            restartsWait: mayRestart && restartsWait,
        };
        if (sure) await record.run(body);
    }

    return (
        <>
            <ChipsField form={form} name="kind" label="Disclosure" options={KINDS} />
            {borrowers.length > 1 && (
                <ChipsField
                    form={form}
                    name="who"
                    label="Given to"
                    options={[{ value: "both", label: "Both" }, ...borrowerOptions(signing)]}
                />
            )}
            <ChipsField
                form={form}
                name="by"
                label="How"
                options={WAYS}
                hint="Mail counts as received three business days later."
            />
            <DateField calendar form={form} name="sentOn" label="Day handed over or mailed" />
            {asksWhichTerms && (
                <SwitchField
                    form={form}
                    name="hasTodaysTerms"
                    label="It has today's terms"
                    hint="The terms in the app have changed since that day"
                />
            )}
            {original ? (
                <Txt variant="detail" tone="secondary">
                    This is the paper copy of the one sent in the app on{" "}
                    {formatDay(original.sentOn)}.
                </Txt>
            ) : (
                <BeforeSending
                    loanId={loanId}
                    kind={kind}
                    on={asksWhichTerms && !isAsToday ? earlierDay : undefined}
                />
            )}
            {mayRestart && (
                <SwitchField
                    form={form}
                    name="restartsWait"
                    label={RESTART_WORDS.label}
                    hint={RESTART_WORDS.detail}
                />
            )}
            <FormError form={form} />
            <Button
                size="large"
                label="Record it"
                busy={record.pending}
                disabled={!record.online}
                onPress={form.submit(save)}
            />
        </>
    );
}

export function PaperSheet({ open, ...props }: PaperProps & { open: boolean }): ReactElement {
    return (
        <Sheet open={open} onClose={props.onClose} title="Record one given on paper">
            <PaperForm {...props} />
        </Sheet>
    );
}
