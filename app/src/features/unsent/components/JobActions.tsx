import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { Row } from "@/components/Stack";
import { useOnline } from "@/data/api/connection";
import { discardJob, type Job, mayRetry, otherWayFor, retryJob } from "@/data/outbox/outbox";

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
}

/** Try again, where that can help, and Discard. */
export function JobActions({ job, name, wide }: JobActionsProps): ReactElement {
    const online = useOnline();
    async function discard(): Promise<void> {
        const message = "It has not been sent, and this phone will no longer keep it.";
        if (
            await confirm({
                title: `Discard ${name}?`,
                message,
                action: "Discard",
                danger: true,
                icon: Trash,
            })
        ) {
            await discardJob(job.id);
        }
    }
    const otherWay = otherWayFor(job);
    const canRetry = online && mayRetry(job);
    const look = {
        kind: "tinted",
        size: wide ? "large" : "small",
        style: wide && { flexGrow: 1 },
    } as const;
    return (
        <Row gap="sm" wrap>
            {otherWay && (
                <Button
                    {...look}
                    label={otherWay.label}
                    aria-label={`${otherWay.label}: ${name}`}
                    onPress={otherWay.take}
                />
            )}
            {canRetry && (
                <Button
                    {...look}
                    label="Try again"
                    aria-label={`Try again: ${name}`}
                    onPress={() => retryJob(job.id)}
                />
            )}
            <Button
                {...look}
                danger
                label="Discard"
                aria-label={`Discard ${name}`}
                onPress={discard}
            />
        </Row>
    );
}
