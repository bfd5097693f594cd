import type { Amendment, ConsentRecord, SavedApplication } from "@mortgage/core/api/application";
import { CONSENT_NAMES } from "@mortgage/core/loan/application/consents";
import { describeApplication } from "@mortgage/core/loan/application/describe";
import { applicantKeys, draftFrom, STEP_NAMES } from "@mortgage/core/loan/application/steps";
import { isFinal } from "@mortgage/core/loan/status";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { formatDayAndTime } from "@/utils/moments";
import { ApplicationSections } from "../components/ApplicationSections";
import { ChangeList } from "../components/ChangeList";
import { LiveSummary } from "../components/LiveSummary";
import { SsnReveal } from "../components/SsnReveal";

const VERSIONS = [
    { value: "current", label: "As amended" },
    { value: "signed", label: "As signed" },
] as const;

function Amendments({ amendments }: { amendments: Amendment[] }): ReactElement {
    return (
        <Section title="Amendments">
            {[...amendments]
                .reverse()
                .map(({ id, step, officerName, createdAt, note, changes }) => (
                    <Card key={id}>
                        <Stack gap="xs">
                            <Txt variant="eyebrow" tone="accent" level={3}>
                                {STEP_NAMES[step]}
                            </Txt>
                            <Txt variant="detail" tone="secondary">
                                {officerName}, {formatDayAndTime(createdAt)}
                            </Txt>
                            {note ? <Txt>{note}</Txt> : null}
                        </Stack>
                        <ChangeList changes={changes} />
                    </Card>
                ))}
        </Section>
    );
}

function Consents({ consents }: { consents: ConsentRecord[] }): ReactElement {
    return (
        <Section title="What was agreed to">
            <Card>
                {consents.map(({ kind, who, name, text, version, givenAt }) => (
                    <Stack key={who + kind} gap="xs">
                        <Txt variant="label">{CONSENT_NAMES[kind]}</Txt>
                        <Txt variant="detail">{text}</Txt>
                        <Txt variant="caption" tone="secondary">
                            {name}, {formatDayAndTime(givenAt)}. Wording of {version}.
                        </Txt>
                    </Stack>
                ))}
            </Card>
        </Section>
    );
}

interface AnswersProps {
    loanId: string;
    saved: SavedApplication;
    isCurrent: boolean;
    isOpen: boolean;
}

function Answers({ loanId, saved, isCurrent, isOpen }: AnswersProps): ReactElement {
    const manages = useUser().role === "officer";
    const answers = useMemo(() => draftFrom(saved.items), [saved]);
    const reveals = applicantKeys(answers).map((who) => (
        <SsnReveal
            key={who}
            loanId={loanId}
            who={who}
            name={answers.people?.[who]?.firstName ?? ""}
        />
    ));
    const amend = {
        label: "Amend",
        onPress: (step: number) => navigate("Amend", { loanId, step }),
    };
    return (
        <>
            <LiveSummary answers={answers} title="Summary" withRatios />
            {isCurrent && saved.amendments.length > 0 && (
                <Amendments amendments={saved.amendments} />
            )}
            <ApplicationSections
                sections={describeApplication(answers)}
                action={manages && isCurrent && isOpen ? amend : undefined}
                noticeFor={(step) => step === 2 && manages && isCurrent && reveals}
            />
            {saved.consents.length > 0 && <Consents consents={saved.consents} />}
        </>
    );
}

/** The borrower's read-only copy, and the officer's for review. */
export default function CopyScreen({ loanId }: ScreenProps<"ApplicationCopy">): ReactNode {
    const params = { id: loanId };
    const [version, setVersion] = useState<"current" | "signed">("current");
    const isCurrent = version === "current";
    const loan = useApiQuery("GET /loans/:id", { params }).data;
    const current = useApiQuery("GET /loans/:id/application", { params });
    const signed = useApiQuery("GET /loans/:id/application", {
        params,
        query: { version: "signed" },
        enabled: !isCurrent,
    });
    const isOpen = loan !== undefined && !isFinal(loan.status);
    return (
        <QueryScreen title="Application" query={current}>
            {({ submittedAt, amendments }) => (
                <StackScreen
                    title="Application"
                    subtitle={
                        submittedAt
                            ? `Submitted ${formatDay(dayOf(submittedAt))}`
                            : "Not submitted yet"
                    }
                    onRefresh={current.refetch}
                >
                    {amendments.length > 0 && (
                        <Chips
                            label="Version"
                            options={VERSIONS}
                            value={version}
                            onChange={setVersion}
                        />
                    )}
                    <QueryView query={isCurrent ? current : signed}>
                        {(saved) => <Answers {...{ loanId, saved, isCurrent, isOpen }} />}
                    </QueryView>
                </StackScreen>
            )}
        </QueryScreen>
    );
}
