import type { Condition } from "@mortgage/core/api/conditions";
import type { Loan } from "@mortgage/core/api/loans";
import { type Explanation, explanationFields } from "@mortgage/core/api/paperless";
import { pointsToCover } from "@mortgage/core/conditions/explanation";
import { takesFiles } from "@mortgage/core/conditions/rules";
import { TEMPLATES } from "@mortgage/core/conditions/templates";
import PenLine from "lucide-react-native/icons/pen-line";
import { type ReactElement, useEffect, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Row, Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { toast } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useOnline } from "@/data/api/connection";
import { hasSettled } from "@/data/api/loadable";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { ConditionGone } from "@/features/conditions/components/ConditionGone";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { SignatureField } from "@/features/signing/components/SignatureField";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { layout } from "@/styles/layout";
import { begunLetters, keepLetter } from "../storage/explanations";

const { title: TITLE, detail: STOCK_DETAIL } = TEMPLATES.explanation;

interface LetterProps {
    loan: Loan;
    condition: Condition;
    /** Unknown while offline. */
    explanation?: Explanation;
}

function Prompt({ condition, explanation }: Omit<LetterProps, "loan">): ReactElement {
    const { detail, note } = condition;
    const officersWords = [detail !== STOCK_DETAIL && detail, note].filter(Boolean).join("\n");
    return (
        <Card tone="accent">
            <Txt variant="label" level={2}>
                What to cover
            </Txt>
            {officersWords ? <Txt>{officersWords}</Txt> : null}
            <Stack gap="xs">
                {(explanation?.points ?? pointsToCover()).map((point) => (
                    <Row key={point} gap="sm" align="flex-start">
                        <Txt aria-hidden>•</Txt>
                        <Txt style={layout.grow}>{point}</Txt>
                    </Row>
                ))}
            </Stack>
        </Card>
    );
}

function Letter({ loan, condition, explanation }: LetterProps): ReactElement {
    const { id: conditionId, loanId, verdict, rejectReason, rejectNote } = condition;
    const [start] = useState(() => {
        const begun = begunLetters.useStore.getState().value[conditionId];
        return {
            text: begun?.text ?? explanation?.lastText ?? "",
            signature: begun?.signature ?? "",
        };
    });
    const form = useTypedForm(explanationFields, start);
    const [isKept, setKept] = useState(true);
    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values }) =>
                    void keepLetter(conditionId, { ...values, loanId }).then(setKept),
            }),
        [form, conditionId, loanId],
    );
    const whenInFront = useWhenInFront();
    const signing = useApiMutation("POST /loans/:id/conditions/:conditionId/explanation", {
        onError: form.showError,
        async onSuccess() {
            await keepLetter(conditionId, undefined);
            toast("Signed and sent for review");
            whenInFront(() => returnTo("Upload", { loanId, conditionId }));
        },
    });
    const sign = form.submit((letter) =>
        signing.run({
            params: { id: loanId, conditionId },
            body: { ...letter, seenVerdict: verdict || undefined },
        }),
    );
    const readers = loan.coBorrowerName
        ? "The lender and both borrowers"
        : "Only you and the lender";
    return (
        <StackScreen
            title={TITLE}
            footer={
                <>
                    <FormError form={form} />
                    <Button
                        label={signing.online ? "Sign and send" : "Signing needs a connection"}
                        busy={signing.pending}
                        disabled={!signing.online}
                        onPress={sign}
                    />
                </>
            }
        >
            {rejectReason !== null && (
                <Banner tone="bad" title={rejectReason} message={rejectNote ?? undefined} />
            )}
            <Prompt condition={condition} explanation={explanation} />
            <TextField
                multiline
                numberOfLines={10}
                form={form}
                name="text"
                label="Your letter"
                hint={`The date and your name are added. ${readers} can read it.`}
            />
            {!isKept && (
                <Banner
                    tone="warn"
                    message="This phone could not save your letter, so send it before you leave."
                />
            )}
            <SignatureField form={form} name="signature" />
        </StackScreen>
    );
}

export default function ExplanationScreen({
    loanId,
    conditionId,
}: ScreenProps<"Explanation">): ReactElement {
    const query = useLoanConditions(loanId);
    const paperless = useApiQuery("GET /loans/:id/paperless", { params: { id: loanId } });
    const isLoading = begunLetters.useStore(({ status }) => status === "loading");
    const online = useOnline();
    const isReady = !isLoading && (hasSettled(paperless) || !online);
    const explanation = paperless.data?.explanations?.find(
        (each) => each.conditionId === conditionId,
    );
    return (
        <QueryScreen title={TITLE} query={{ ...query, data: isReady ? query.data : undefined }}>
            {({ loan, conditions }) => {
                const condition = conditions.find(({ id }) => id === conditionId);
                if (!condition) return <ConditionGone loanId={loanId} />;
                const isWanted =
                    condition.template === "explanation" && takesFiles(loan, condition);
                const obstacle = isWanted
                    ? explanation?.obstacle
                    : "This item takes no letter now.";
                if (!obstacle)
                    return <Letter key={conditionId} {...{ loan, condition, explanation }} />;
                return (
                    <StackScreen title={TITLE}>
                        <EmptyState
                            icon={PenLine}
                            title="Nothing to sign here"
                            message={obstacle}
                        />
                    </StackScreen>
                );
            }}
        </QueryScreen>
    );
}
