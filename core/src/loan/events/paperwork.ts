import { type ConditionStatus, describeDue, waitsForBorrower } from "../../conditions/rules";
import { NOTICE_NAMES, type NoticeKind } from "../../documents/kinds";
import { countOf } from "../../finance/money/format";
import type { Day } from "../../time/days";
import { rule, type EventRule, type Present, type Wording } from "./rule";

/** A condition as the event left it. */
export interface ConditionData {
    title: string;
    status: ConditionStatus;
    dueDate: Day | null;
    voluntary: boolean;
}

interface Words<Data> {
    history?: (data: Data) => string;
    title: string | ((data: Data) => string);
    detail?: (data: Data) => string | undefined;
    toOfficer?: boolean;
    when?: (data: Data) => boolean;
}

function titleOf<Data>({ title }: Words<Data>, data: Data): string {
    return typeof title === "string" ? title : title(data);
}

/**
 * All news of a condition has one type and `refId`, so that an upload and its rejection make one
 * notification. While the rejection stands, nothing lesser takes its place.
 */
function aboutCondition<More = object>(
    words: Words<ConditionData & More>,
    { isRejection = false } = {},
): EventRule<ConditionData & More> {
    type Data = ConditionData & More;
    const say = (data: Data, label: string, prefix = ""): Wording => ({
        title: prefix + titleOf(words, data),
        body: [
            label,
            words.detail?.(data),
            data.status === "rejected" && !isRejection && "A new copy is still needed",
        ]
            .filter(Boolean)
            .join(" · "),
    });
    const officer = (data: Data, now: Present): Wording =>
        say(data, data.title, `${now.borrowerName}: `);
    return {
        seenBy: "follow",
        stale: ["loan"],
        history: words.history,
        notifies: {
            as: "condition",
            when: words.when,
            yieldsTo: ({ status }) =>
                status === "rejected" && !isRejection ? "answerRejected" : undefined,
            to: {
                borrower: (data) => say(data, data.title),
                agent: (data, now) => say(data, now.sharedTitle, `${now.borrowerName}: `),
                ...(words.toOfficer && { officer }),
            },
        },
    };
}

/** News of a document that answers no condition. A file's name is never in it. */
function aboutDocument<Data>(words: Words<Data> & { advice?: string }): EventRule<Data> {
    const named = (data: Data, { borrowerName }: Present): Wording => ({
        title: `${borrowerName}: ${titleOf(words, data)}`,
        body: words.detail?.(data),
    });
    const borrower = (data: Data): Wording => ({
        title: titleOf(words, data),
        body: words.advice ?? words.detail?.(data),
    });
    return {
        seenBy: "follow",
        stale: ["loan"],
        history: words.history,
        notifies: {
            as: "document",
            to: { borrower, agent: named, ...(words.toOfficer && { officer: named }) },
        },
    };
}

function due({ dueDate, voluntary }: ConditionData): string | undefined {
    return dueDate ? describeDue(dueDate, voluntary) : undefined;
}

type File = { name: string };
type Rejected = File & { reason: string };
type Notice = { notice: NoticeKind };

const REQUEST: Words<ConditionData> = {
    history: ({ title }) => `Asked for "${title}"`,
    title: ({ voluntary }) =>
        voluntary ? "A document you can send early" : "A document is needed",
    detail: due,
};
const EDITED: Words<ConditionData> = {
    history: ({ title }) => `Edited the condition "${title}"`,
    title: "A request was updated",
    detail: due,
    when: ({ status }) => waitsForBorrower(status),
};
const ACCEPTED = {
    history: ({ name }: File) => `Accepted ${name}`,
    title: "A document was accepted",
};
const REJECTED: Words<Rejected> = {
    history: ({ name, reason }) => `Rejected ${name}: ${reason}`,
    title: "A document was rejected",
    detail: ({ reason }) => reason,
};
const REMOVED: Words<File> = {
    history: ({ name }) => `Removed ${name}`,
    title: "A file was removed",
    toOfficer: true,
};
/** For whoever has read of a verdict, or been mailed, before it was taken back. */
const UNDONE: Words<{ wasRejected: boolean }> = {
    title: ({ wasRejected }) => `${wasRejected ? "A rejection" : "An acceptance"} was taken back`,
};
const CLEARED = "A condition is cleared";

export const PAPERWORK_EVENTS = {
    conditionAdded: aboutCondition(REQUEST),
    /** The list followed an amendment, by dropping or renaming what it had asked for. */
    checklistChanged: rule({ seenBy: "follow", stale: ["loan"] }),
    conditionEdited: aboutCondition(EDITED),
    /** Only its note, or the words of one that stays personal. */
    conditionEditedPrivately: { ...aboutCondition(EDITED), seenBy: "finances" as const },
    conditionCleared: aboutCondition({
        history: ({ title }) => `Cleared "${title}"`,
        title: CLEARED,
    }),
    conditionReopened: aboutCondition({
        history: ({ title }) => `Reopened "${title}"`,
        title: "A condition is open again",
    }),
    conditionRemoved: aboutCondition({
        history: ({ title }) => `Removed the condition "${title}"`,
        title: "A document is no longer needed",
    }),
    conditionDue: aboutCondition({ title: "Reminder: a document is still open", detail: due }),

    /** A file came or went, with nothing to tell yet: its delivery is not whole, a message took it, or it stays off the list. */
    filesChanged: rule({ seenBy: "follow", stale: ["loan"] }),
    answerDelivered: aboutCondition<{ files: number }>({
        history: ({ title, files }) =>
            `Uploaded ${files === 1 ? "a file" : countOf(files, "file")} for "${title}"`,
        title: "Sent for review",
        toOfficer: true,
    }),
    answerCutShort: aboutCondition({
        title: "The rest of the files were not sent",
        toOfficer: true,
        when: ({ status }) => status === "open",
    }),
    answerAccepted: aboutCondition<File>({
        ...ACCEPTED,
        title: ({ status }) => (status === "cleared" ? CLEARED : ACCEPTED.title),
    }),
    answerRejected: aboutCondition<Rejected>(REJECTED, { isRejection: true }),
    answerVerdictUndone: aboutCondition<{ wasRejected: boolean }>(UNDONE),
    answerRemoved: aboutCondition<File>({
        ...REMOVED,
        when: ({ status }) => status !== "submitted",
    }),
    answerMovedAway: aboutCondition({
        title: "A file was moved to another item",
        toOfficer: true,
        when: ({ status }) => status !== "submitted",
    }),
    answerMovedIn: aboutCondition<File>({
        history: ({ name, title }) => `Moved ${name} to "${title}"`,
        title: "A file was moved for review",
        toOfficer: true,
    }),

    documentMovedIn: aboutDocument<File>({
        history: ({ name }) => `Moved ${name} to the loan's other documents`,
        title: "A file was moved to the other documents",
        toOfficer: true,
    }),
    documentDelivered: aboutDocument<{ files: number }>({
        history: ({ files }) => `Uploaded ${files === 1 ? "a document" : countOf(files, "file")}`,
        title: "A document was uploaded",
        toOfficer: true,
    }),
    documentAccepted: aboutDocument(ACCEPTED),
    documentRejected: aboutDocument(REJECTED),
    documentVerdictUndone: aboutDocument(UNDONE),
    documentRemoved: aboutDocument(REMOVED),
    noticeSent: aboutDocument<Notice>({
        history: ({ notice }) => `Sent: ${NOTICE_NAMES[notice]}`,
        title: ({ notice }) => `${NOTICE_NAMES[notice]} sent`,
        advice: "Open it, and confirm that you received it.",
    }),
    noticeRemoved: aboutDocument<Notice>({
        history: ({ notice }) => `Took back: ${NOTICE_NAMES[notice]}`,
        title: ({ notice }) => `${NOTICE_NAMES[notice]} taken back`,
        advice: "Disregard it. The lender removed it.",
    }),
    noticeReceived: aboutDocument<Notice & { by?: string }>({
        history: ({ notice }) => `Confirmed receipt: ${NOTICE_NAMES[notice]}`,
        title: ({ notice }) => `${NOTICE_NAMES[notice]} received`,
        detail: ({ by }) => by && `Confirmed by ${by}`,
        toOfficer: true,
    }),
};
