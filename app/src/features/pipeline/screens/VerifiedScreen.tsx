import { creditScore, verifiedSchema } from "@mortgage/core/api/qualifying";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { applicantKeys, type Who, WHO } from "@mortgage/core/loan/application/steps";
import { qualify, type Verified } from "@mortgage/core/loan/qualifying/qualify";
import {
    scoresLabel,
    statedAmounts,
    statedScore,
    VERIFIED_AMOUNTS,
    VERIFIED_NAMES,
    type VerifiedAmount,
} from "@mortgage/core/loan/qualifying/verified";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { z } from "zod";
import { Columns } from "@/components/Columns";
import {
    IntegerField,
    MoneyField,
    type TypedForm,
    useCheckedValues,
    useTypedForm,
} from "@/components/form";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { setCached } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { catchUp } from "@/data/changes/channel";
import { Findings } from "@/features/qualifying/components/Findings";
import { Measures } from "@/features/qualifying/components/Measures";
import { VerdictCard } from "@/features/qualifying/components/VerdictCard";
import { type LoanFile, useLoanFile } from "@/features/qualifying/hooks/useLoanFile";
import { FormScreen } from "@/features/shell/FormScreen";
import { OthersChangesBanner } from "@/features/shell/OthersChangesBanner";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import type { ScreenProps } from "@/navigation/params";

const PLACES = ["First", "Second", "Third"] as const;

const ownScores = z.record(z.enum(PLACES), creditScore.optional());
const schema = verifiedSchema
    .omit({ scores: true })
    .extend({ borrower: ownScores, coBorrower: ownScores });
type Values = z.output<typeof schema>;

const WHAT_COUNTS: Record<VerifiedAmount, string> = {
    incomePerMonth: "All that counts, before tax.",
    debtsPerMonth: "Without the new house payment.",
    funds: "With gifts and earnest money.",
    appraisal: "",
};

const CHANGES = Object.fromEntries([
    ...VERIFIED_AMOUNTS.map((name) => [
        name,
        (now: number | null) =>
            `${VERIFIED_NAMES[name]} is now ${now === null ? "blank" : formatDollars(now)}.`,
    ]),
    ...WHO.flatMap((who) =>
        PLACES.map((place) => [
            `${who}.${place}`,
            (now: number | null) => `A score is now ${now ?? "blank"}.`,
        ]),
    ),
]);

function asSaved(verified: Verified, revision: number): { revision: number } {
    const scoresOf = (who: Who): object =>
        Object.fromEntries(
            PLACES.map((place, at) => [place, verified.scores?.[who]?.[at] ?? null]),
        );
    return {
        ...Object.fromEntries(VERIFIED_AMOUNTS.map((name) => [name, verified[name] ?? null])),
        ...Object.fromEntries(WHO.map((who) => [who, scoresOf(who)])),
        revision,
    };
}

function asVerified({ borrower, coBorrower, ...amounts }: Values): Verified {
    const listed = (own: typeof borrower): number[] => PLACES.flatMap((place) => own[place] ?? []);
    return { ...amounts, scores: { borrower: listed(borrower), coBorrower: listed(coBorrower) } };
}

function Outcome({
    form,
    file,
}: {
    form: TypedForm<z.input<typeof schema>, Values>;
    file: LoanFile;
}): ReactElement | null {
    const values = useCheckedValues(form);
    if (!values) return null;
    const standing = qualify(file.application, { ...file.setting, verified: asVerified(values) });
    return (
        <Section quiet title="With these figures">
            <VerdictCard
                standing={standing}
                detail="Instant letters pause if worse figures mean that the loan, or its letter limits, no longer fit."
            />
            <Findings findings={standing.findings} />
            <Measures standing={standing} />
        </Section>
    );
}

function VerifiedForm({ loanId, file }: { loanId: string; file: LoanFile }): ReactElement {
    const { application, setting, revision } = file;
    const saved = useMemo(() => asSaved(setting.verified, revision), [setting.verified, revision]);
    const form = useTypedForm(schema, saved as object);
    const others = useOthersChanges(form, saved, CHANGES);
    const stated = statedAmounts(application, setting);

    async function save(values: Values): Promise<void> {
        const params = { id: loanId };
        const verified = asVerified(values);
        await others.save(
            (baseRevision) =>
                request("PUT /loans/:id/verified", { params, body: { verified, baseRevision } }),
            async () => {
                const now = await request("GET /loans/:id/verified", { params });
                setCached("GET /loans/:id/verified", { params }, now);
                return asSaved(now.verified, now.revision);
            },
        );
        void catchUp();
    }

    return (
        <FormScreen title="Verified figures" form={form} save={save} done="Verified figures saved">
            <OthersChangesBanner
                title="The figures were changed elsewhere"
                changes={others.changes}
            />
            <Txt tone="secondary">
                Each stands in for what the application states, and any can be left blank. Only you
                see the scores. The borrower sees the amounts, and the agent nothing.
            </Txt>
            {applicantKeys(application).map((who) => (
                <View key={who} role="group" aria-label={scoresLabel(application, who)}>
                    <Section
                        title={scoresLabel(application, who)}
                        detail={`Stated: ${statedScore(application, who)}. The middle of three counts, or the lower of two.`}
                    >
                        <Columns least={80}>
                            {PLACES.map((place) => (
                                <IntegerField
                                    key={place}
                                    form={form}
                                    name={`${who}.${place}`}
                                    label={place}
                                />
                            ))}
                        </Columns>
                    </Section>
                </View>
            ))}
            <Section title="Amounts">
                {VERIFIED_AMOUNTS.map((name) => (
                    <MoneyField
                        key={name}
                        form={form}
                        name={name}
                        label={VERIFIED_NAMES[name]}
                        hint={`Stated: ${formatDollars(stated[name])}. ${WHAT_COUNTS[name]}`.trim()}
                    />
                ))}
            </Section>
            <Outcome form={form} file={file} />
        </FormScreen>
    );
}

export default function VerifiedScreen({ loanId }: ScreenProps<"VerifiedFigures">): ReactElement {
    return (
        <QueryScreen title="Verified figures" query={useLoanFile(loanId)}>
            {(file) => <VerifiedForm loanId={loanId} file={file} />}
        </QueryScreen>
    );
}
