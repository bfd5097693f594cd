import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/ListCard";
import { Sheet } from "@/components/Sheet";
import { useOnline } from "@/data/api/connection";
import { describeJob, type Job } from "@/data/outbox/kinds";
import { UploadActions } from "@/features/documents/components/UploadActions";
import { uploads } from "@/features/documents/storage/uploads";
import { JobActions, progressOf } from "./JobActions";

const LOOKS = {
    refused: { icon: CircleAlert, tone: "bad" },
    waiting: { icon: Clock, tone: "warn" },
} as const;

function lookOf({ state }: Job): (typeof LOOKS)[keyof typeof LOOKS] {
    return state === "refused" ? LOOKS.refused : LOOKS.waiting;
}

export function UnsentRow({ job, onPress }: { job: Job; onPress: () => void }): ReactElement {
    const look = lookOf(job);
    const marks = [{ label: progressOf(job, useOnline()), tone: look.tone }];
    return <ListCard {...look} {...describeJob(job)} marks={marks} onPress={onPress} />;
}

/** Mount it to open it. */
export function UnsentSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
    const online = useOnline();
    const { title, detail } = describeJob(job);
    const upload = uploads.list().find(({ id }) => id === job.id);
    return (
        <Sheet open title={title} detail={detail} onClose={onClose}>
            <Banner {...lookOf(job)} message={progressOf(job, online)} />
            {upload ? (
                <UploadActions wide job={upload} />
            ) : (
                <JobActions wide job={job} name={`“${title}”`} />
            )}
        </Sheet>
    );
}
