import type { ConsentRecord, SavedApplication } from "@mortgage/core/api/application";
import type { Loan } from "@mortgage/core/api/loans";
import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import { CONSENT_NAMES, GIVEN_FROM } from "@mortgage/core/loan/application/consents";
import { describeApplication } from "@mortgage/core/loan/application/describe";
import { applicantKeys, draftFrom } from "@mortgage/core/loan/application/steps";
import { isFinal } from "@mortgage/core/loan/status";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import FileDown from "lucide-react-native/icons/file-down";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { formatDayAndTime } from "@/utils/moments";
import { Amendments } from "../components/Amendments";
import { ApplicationSections } from "../components/ApplicationSections";
import { SummaryCard, useSummaryRows } from "../components/LiveSummary";
import { SsnReveal } from "../components/SsnReveal";

const VERSIONS = [
    { value: "current", label: "As amended" },
    { value: "signed", label: "As signed" },
] as const;

function Consents({ consents }: { consents: ConsentRecord[] }): ReactElement {
    return (
        <Section title="What was agreed to">
            <MenuGroup>
                {consents.map(({ kind, who, name, text, version, givenAt, givenFrom }) => (
                    <Card key={who + kind + givenAt}>
                        <Txt variant="label">{CONSENT_NAMES[kind]}</Txt>
                        <Txt variant="detail">{text}</Txt>
                        <Txt variant="caption" tone="secondary">
                            {name}, {formatDayAndTime(givenAt)}
                            {givenFrom && `, from ${GIVEN_FROM[givenFrom]}`}. Wording of {version}.
                        </Txt>
                    </Card>
                ))}
            </MenuGroup>
        </Section>
    );
}

function SignedExport({ loan }: { loan: Loan }): ReactElement {
    const { run, progress } = useSaveFile(
        `Application of ${loan.borrowerName}, as signed.pdf`,
        "application/pdf",
        "GET /loans/:id/export/pdf",
    );
    return (
        <MenuGroup>
            <MenuRow
                icon={FileDown}
                label="Export as signed"
                detail={progress ?? "A PDF with the full SSN, recorded in the history"}
                onPress={() => run({ params: { id: loan.id }, query: { version: "signed" } })}
            />
        </MenuGroup>
    );
}

interface AnswersProps {
    loanId: string;
    saved: SavedApplication;
    isCurrent: boolean;
    loan: Loan | undefined;
}

function Answers({ loanId, saved, isCurrent, loan }: AnswersProps): ReactElement {
    const manages = loan?.rights.includes("manage");
    const isOpen = loan !== undefined && !isFinal(loan.status);
    const isAmended = isCurrent && saved.amendments.length > 0;
    const signed = isAmended ? null : saved.signedCopy;
    const answers = useMemo(() => applicable(draftFrom(saved.items)), [saved]);
    const today = useSummaryRows(answers, true);
    const reveals = applicantKeys(answers).map((who) => (
        <SsnReveal
            key={who}
            loanId={loanId}
            who={who}
            name={answers.people?.[who]?.firstName ?? ""}
        />
    ));
    const later = isCurrent ? saved.amendments.flatMap(({ consents }) => consents) : [];
    const amend = {
        label: "Amend",
        onPress: (step: number) => navigate("Amend", { loanId, step }),
    };
    return (
        <>
            {loan && manages && !isCurrent && <SignedExport loan={loan} />}
            {isAmended && <Amendments title="Amendments" amendments={saved.amendments} />}
            {signed ? (
                <SummaryCard title="Summary, as signed" rows={signed.summary} />
            ) : (
                <SummaryCard title="Summary, at today's rates" rows={today} />
            )}
            <AfterFirstPaint>
                <ApplicationSections
                    sections={signed?.sections ?? describeApplication(answers)}
                    action={manages && isCurrent && isOpen ? amend : undefined}
                    noticeFor={(step) => step === 2 && manages && isCurrent && reveals}
                />
                {saved.consents.length > 0 && <Consents consents={[...saved.consents, ...later]} />}
            </AfterFirstPaint>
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
    return (
        <QueryScreen title="Application" query={current}>
            {(saved) => (
                <StackScreen
                    title="Application"
                    subtitle={
                        saved.submittedAt
                            ? `Submitted ${formatDay(dayOf(saved.submittedAt))}`
                            : "Not submitted yet"
                    }
                    onRefresh={current.refetch}
                >
                    {saved.signedCopy && saved.amendments.length > 0 && (
                        <Chips
                            label="Version"
                            options={VERSIONS}
                            value={version}
                            onChange={setVersion}
                        />
                    )}
                    <Answers {...{ loanId, saved, isCurrent, loan }} />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
