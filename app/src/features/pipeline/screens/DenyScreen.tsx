import type { DenialFields } from "@mortgage/core/api/denials";
import type { Loan } from "@mortgage/core/api/loans";
import { WHO } from "@mortgage/core/loan/application/steps";
import { COMMON_DENIAL_REASONS, MAX_DENIAL_REASONS } from "@mortgage/core/loan/denial";
import { middleScore } from "@mortgage/core/loan/qualifying/credit";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useRef } from "react";
import { useFormState } from "react-hook-form";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { CheckField, FormError, TextField, useTypedForm } from "@/components/form";
import { Txt } from "@/components/Txt";
import { hasSettled } from "@/data/api/loadable";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { replaceScreen } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { SPACE } from "@/theme/tokens";
import { QueryScreen, StackScreen, useLeaveGuard } from "@/features/shell/StackScreen";
import { CreditFields } from "../components/CreditFields";
import { LenderPrompt, useLenderUnset } from "../components/LenderPrompt";
import { denialSchema, startingDenial } from "../denialForm";

const TITLE = "Deny loan";

/** `scores` are the verified ones that count, of the borrower and then any co-borrower. */
function Denial({ loan, scores }: { loan: Loan; scores: (number | undefined)[] }): ReactElement {
    const loanId = loan.id;
    const params = { id: loanId };
    const form = useTypedForm(denialSchema, startingDenial(scores));
    const isLenderUnset = useLenderUnset();
    const saved = useRef(false);
    const whenInFront = useWhenInFront();
    const deny = useApiMutation("PATCH /loans/:id", {
        onError({ message, fields = {} }) {
            const named = Object.entries(fields).map(([path, problem]) => [
                path.replace("creditReport.", "report."),
                problem,
            ]);
            form.showError({ message, fields: Object.fromEntries(named) });
        },
        onSuccess() {
            saved.current = true;
            whenInFront(() => replaceScreen("DenialNotice", { loanId }));
        },
    });
    useLeaveGuard(useFormState({ control: form.control }).isDirty, () => saved.current);

    async function denyIfSure(denial: DenialFields): Promise<void> {
        const sure = await confirm({
            title: "Deny this loan?",
            message:
                "This is final. Each borrower who has signed in gets the written notice now, and the loan's letters become void.",
            action: "Deny loan",
            danger: true,
            icon: Ban,
        });
        if (sure) await deny.run({ params, body: { ...denial, status: "denied" } });
    }

    return (
        <StackScreen
            title={TITLE}
            subtitle={loan.borrowerName}
            footer={
                <>
                    {isLenderUnset && <LenderPrompt />}
                    <FormError form={form} />
                    <Button
                        danger
                        label="Deny and send notice"
                        busy={deny.pending}
                        disabled={!deny.online || isLenderUnset}
                        onPress={form.submit(denyIfSure)}
                    />
                </>
            }
        >
            <Txt tone="secondary">
                Give up to {MAX_DENIAL_REASONS} principal reasons. They go into the borrower’s
                written notice. The agent never sees them.
            </Txt>
            <Card style={{ gap: SPACE.sm }}>
                {COMMON_DENIAL_REASONS.map((reason, index) => (
                    <CheckField key={reason} form={form} name={`ticked.${index}`} label={reason} />
                ))}
            </Card>
            <TextField form={form} name="other" label="Another reason" optional />
            <CreditFields form={form} loan={loan} />
        </StackScreen>
    );
}

export default function DenyScreen({ loanId }: ScreenProps<"DenyLoan">): ReactElement {
    const params = { id: loanId };
    const loan = useApiQuery("GET /loans/:id", { params });
    const figures = useApiQuery("GET /loans/:id/verified", { params, persist: false });
    const scores = WHO.map((who) => {
        const own = figures.data?.verified.scores?.[who];
        return own?.length ? middleScore(own) : undefined;
    });
    const isReady = hasSettled(figures);
    return (
        <QueryScreen title={TITLE} query={{ ...loan, data: isReady ? loan.data : undefined }}>
            {(shown) => <Denial loan={shown} scores={scores} />}
        </QueryScreen>
    );
}
