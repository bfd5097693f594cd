import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import type { Job } from "@/data/outbox/kinds";
import { otherWayFor, retryJob } from "@/data/outbox/outbox";
import { useCancelJob } from "../hooks/useCancelJob";
import { useMayRetry } from "../hooks/useMayRetry";

export function progressOf({ state, problem, progress }: Job, online: boolean): string {
    if (state === "refused") return `Not sent. ${problem?.message}`;
    if (state === "sending")
        return progress ? `Sending, ${Math.floor(progress * 100)}%` : "Sending";
    if (!online) return "Waiting for a connection";
    return problem ? "Couldn't send. Trying again soon" : "Sending";
}

interface JobActionsProps {
    job: Job;
    name: string;
    /** Fills a sheet's width. */
    wide?: boolean;
    /** Ways on that only its screen can offer. */
    more?: JobAction[];
    /** What refused it still stands. */
    blocked?: boolean;
    /** It has a copy elsewhere, so it goes with no question, under this label. */
    dropLabel?: string;
    retryLabel?: string;
}

export interface JobAction {
    label: string;
    take: () => unknown;
}

/** Each way on that can work, and Discard. */
export function JobActions({
    job,
    name,
    wide,
    more = [],
    blocked,
    dropLabel,
    retryLabel = "Try again",
}: JobActionsProps): ReactElement {
    const question = {
        title: `Discard ${name}?`,
        message: "This phone will no longer keep it, or try to send it.",
        action: "Discard",
        danger: true,
        icon: Trash,
    };
    const cancel = useCancelJob(job, dropLabel ? undefined : question);
    const retry = useMayRetry(job) &&
        !blocked && { label: retryLabel, take: () => retryJob(job.id) };
    const ways = [otherWayFor(job), ...more, retry].filter((way) => !!way);
    const look = {
        kind: "tinted",
        size: wide ? "large" : "small",
        style: wide && { flexGrow: 1 },
    } as const;
    return (
        <Row gap="sm" wrap>
            {ways.map(({ label, take }) => (
                <Button
                    {...look}
                    key={label}
                    label={label}
                    aria-label={`${label}: ${name}`}
                    onPress={take}
                />
            ))}
            <Button
                {...look}
                danger={!dropLabel}
                kind={dropLabel ? "outline" : "tinted"}
                label={dropLabel ?? "Discard"}
                aria-label={`${dropLabel ?? "Discard"} ${name}`}
                busy={cancel.pending && job.progress === 1}
                onPress={() => cancel.run()}
            />
        </Row>
    );
}
