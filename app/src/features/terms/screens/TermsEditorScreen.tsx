import type { TermsToConfirm } from "@mortgage/core/api/estimates";
import type { TermsReply } from "@mortgage/core/api/terms";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { figuresOf, needsPmi } from "@mortgage/core/finance/terms/figures";
import { formatPricing, isSamePricing } from "@mortgage/core/finance/terms/lock";
import type { Basis } from "@mortgage/core/finance/terms/schema";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import type { z } from "zod";
import { Banner } from "@/components/Banner";
import { Columns } from "@/components/Columns";
import {
    DecimalField,
    MoneyField,
    PercentField,
    TextField,
    useCheckedValues,
    useTypedForm,
} from "@/components/form";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { setCached } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { ApiError } from "@/data/api/errors";
import { useApiQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import type { ScreenProps } from "@/navigation/params";
import { AmendedBanner } from "../components/AmendedBanner";
import { FeeFields } from "../components/FeeFields";
import { FilledFrom } from "../components/FilledFrom";
import { Totals } from "../components/TermsCard";
import { type TermsForm, termsForm, valuesOf } from "../termsForm";

const TITLE = "Record the terms";

/** It keeps the last figures while one is half typed, so that nothing moves under the thumb. */
function LiveTotals({ form, basis }: { form: TermsForm; basis: Basis }): ReactElement | null {
    const checked = useCheckedValues(form);
    const [last, setLast] = useState(checked);
    if (checked && checked !== last) setLast(checked);
    return last ? <Totals {...figuresOf(last.terms, basis)} /> : null;
}

function LockReason({ form, reply }: { form: TermsForm; reply: TermsReply }): ReactElement | null {
    const [rate, points] = useWatch({ control: form.control, name: ["rate", "points"] });
    const { terms, summary } = reply.recorded ?? {};
    if (summary?.lockState !== "locked" || isSamePricing(terms!, { rate, points: points ?? 0 }))
        return null;
    return (
        <TextField
            form={form}
            name="lockChangeReason"
            label="Why the lock changes"
            hint={`It is locked at ${formatPricing(terms!)}. The borrower reads this.`}
        />
    );
}

function fromApplication(basis: Basis): string {
    const amounts = {
        [basis.purpose === "purchase" ? "price" : "value"]: basis.price,
        loan: basis.amount,
        "earnest money": basis.earnestMoney,
        "seller's credit": basis.sellerCredit,
    };
    const listed = Object.entries(amounts).flatMap(([name, amount]) =>
        amount ? `${name} ${formatDollars(amount)}` : [],
    );
    return `From the application: ${[PROGRAM_NAMES[basis.program], ...listed].join(", ")}.`;
}

interface EditorProps {
    loanId: string;
    /** As it is now, and as it was when the form began. */
    reply: TermsReply;
    opened: TermsReply;
    filled?: TermsToConfirm;
    isBehind: boolean;
    reopen: () => void;
}

function Editor({ loanId, reply, opened, filled, isBehind, reopen }: EditorProps): ReactElement {
    const { basis, recorded } = reply;
    const form = useTypedForm(termsForm, valuesOf(opened, filled?.terms));
    const { isDirty, isSubmitting, isSubmitted } = useFormState({ control: form.control });
    const baseRevision = useRef(opened.revision);
    const isUntouched = !isDirty && !isSubmitting && !isSubmitted;
    useEffect(() => void (isBehind && isUntouched && reopen()), [isBehind, isUntouched, reopen]);

    async function save(change: z.output<typeof termsForm>): Promise<void> {
        const params = { id: loanId };
        try {
            const body = {
                ...change,
                baseRevision: baseRevision.current,
                documentId: filled?.documentId,
            };
            await request("PUT /loans/:id/terms", { params, body });
            void catchUp();
        } catch (error) {
            if (!(error instanceof ApiError) || error.code !== "changed") throw error;
            const now = await request("GET /loans/:id/terms", { params });
            setCached("GET /loans/:id/terms", { params }, now);
            baseRevision.current = now.revision;
            const message = `${error.message} Save again to use what is here.`;
            throw new ApiError(error.status, { code: error.code, message });
        }
    }

    return (
        <FormScreen
            title={TITLE}
            form={form}
            save={save}
            done="Terms saved"
            summary={<LiveTotals form={form} basis={basis} />}
        >
            {isBehind && (
                <Banner
                    tone="warn"
                    title="The terms or the application changed elsewhere"
                    message="What you typed is kept."
                    action={{ label: "Start again from what is saved", onPress: reopen }}
                />
            )}
            {filled && <FilledFrom {...filled} />}
            <AmendedBanner
                amended={recorded?.amended ?? []}
                advice="Check the rate, tax and fees, then save to confirm them."
            />
            <Txt tone="secondary">{fromApplication(basis)}</Txt>
            <Columns least={110}>
                <PercentField form={form} name="rate" label="Rate" />
                <DecimalField form={form} name="points" label="Points" />
            </Columns>
            <LockReason form={form} reply={reply} />
            <Columns least={120}>
                <MoneyField form={form} name="lenderCredits" label="Lender credits" />
                {needsPmi(basis) && (
                    <PercentField form={form} name="mortgageInsuranceRate" label="PMI a year" />
                )}
            </Columns>
            {basis.program === "arm5_6" && (
                <Columns least={110}>
                    <PercentField form={form} name="armIndex" label="Index" />
                    <PercentField form={form} name="armMargin" label="Margin" />
                </Columns>
            )}
            <Columns least={120}>
                <MoneyField form={form} name="taxPerYear" label="Tax a year" />
                <MoneyField form={form} name="insurancePerYear" label="Insurance a year" />
            </Columns>
            <MoneyField form={form} name="hoaPerMonth" label="HOA dues a month" />
            {opened.basis.payoffs.length > 0 && (
                <Section title="Exact payoffs">
                    {opened.basis.payoffs.map(({ id, name, balance }, index) => (
                        <MoneyField
                            optional
                            key={id}
                            form={form}
                            name={`payoffs.${index}.amount`}
                            label={name}
                            hint={`Until then, the balance of ${formatDollars(balance)} is used.`}
                        />
                    ))}
                </Section>
            )}
            <Section
                title="Fees"
                detail="A blank line is left out. Points, prepaid interest and a program's fee are worked out."
            >
                <FeeFields form={form} />
            </Section>
        </FormScreen>
    );
}

function Reopening({
    loanId,
    reply,
    ...props
}: Pick<EditorProps, "loanId" | "reply" | "filled">): ReactElement {
    const [{ opened, filled, round }, setStart] = useState({
        opened: reply,
        filled: props.filled,
        round: 0,
    });
    if (!reply.starting)
        return (
            <StackScreen title={TITLE}>
                <EmptyState icon={Lock} title="This loan has ended, so its terms are final" />
            </StackScreen>
        );
    const isBehind = reply.revision !== opened.revision || filled !== props.filled;
    const reopen = (): void => setStart({ opened: reply, filled: props.filled, round: round + 1 });
    return <Editor key={round} {...{ loanId, reply, opened, filled, isBehind, reopen }} />;
}

export default function TermsEditorScreen({
    loanId,
    documentId,
}: ScreenProps<"TermsEditor">): ReactElement {
    const params = { id: loanId };
    const terms = useApiQuery("GET /loans/:id/terms", { params });
    const checks = useApiQuery("GET /loans/:id/sent-checks", {
        params,
        enabled: Boolean(documentId),
        persist: false,
    });
    const offered = checks.data?.toConfirm;
    const filled = documentId && offered?.documentId === documentId ? offered : undefined;
    return (
        <QueryScreen
            title={TITLE}
            query={documentId && !checks.data ? { ...checks, data: undefined } : terms}
        >
            {(reply) => <Reopening loanId={loanId} reply={reply} filled={filled} />}
        </QueryScreen>
    );
}
