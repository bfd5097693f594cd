import Trash from "lucide-react-native/icons/trash";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useOnline } from "@/data/api/connection";
import { describeJob, discardJob, type Job, otherWayFor, retryJob } from "@/data/outbox/outbox";

export function progressOf({ state, problem, progress }: Job, online: boolean): string {
    if (state === "refused") return `Not sent. ${problem?.message}`;
    if (state === "sending")
        return progress ? `Sending, ${Math.floor(progress * 100)}%` : "Sending";
    if (!online) return "Waiting for a connection";
    return problem ? "Couldn't send. Trying again soon" : "Sending";
}

/** Try again, where that can help, and Discard. */
export function JobActions({ job, name }: { job: Job; name: string }): ReactElement {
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
    const canRetry = online && job.problem && job.state !== "sending" && job.payload !== null;
    return (
        <Row gap="sm" wrap>
            {otherWay && (
                <Button
                    kind="tinted"
                    size="small"
                    label={otherWay.label}
                    aria-label={`${otherWay.label}: ${name}`}
                    onPress={otherWay.take}
                />
            )}
            {canRetry && (
                <Button
                    kind="tinted"
                    size="small"
                    label="Try again"
                    aria-label={`Try again: ${name}`}
                    onPress={() => retryJob(job.id)}
                />
            )}
            <Button
                kind="text"
                size="small"
                danger
                label="Discard"
                aria-label={`Discard ${name}`}
                onPress={discard}
            />
        </Row>
    );
}

export function UnsentCard({ job }: { job: Job }): ReactElement {
    const online = useOnline();
    const { title, detail } = describeJob(job);
    const refused = job.state === "refused";
    return (
        <ListCard
            icon={refused ? CircleAlert : Clock}
            tone={refused ? "bad" : "warn"}
            title={title}
            detail={detail}
        >
            <Txt variant="detail" tone={refused ? "bad" : "secondary"}>
                {progressOf(job, online)}
            </Txt>
            <JobActions job={job} name={`“${title}”`} />
        </ListCard>
    );
}
