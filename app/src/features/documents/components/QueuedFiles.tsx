import { formatSize } from "@mortgage/core/documents/limits";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { ProgressBar } from "@/components/ProgressBar";
import { Txt } from "@/components/Txt";
import { type Upload, uploads } from "../storage/uploads";
import { useOnline } from "@/data/api/connection";
import type { Job } from "@/data/outbox/kinds";
import { UploadActions } from "./UploadActions";

/** All of the bytes may have gone, but only the server's reply makes a file sent. */
function stateOf({ state, problem, progress }: Job, online: boolean): string {
    if (state === "refused") return `Failed. ${problem?.message}`;
    if (state === "sending")
        return progress < 1 ? `Sending, ${Math.floor(progress * 100)}%` : "Checking the file";
    if (!online) return "Saved on this phone. It goes when you are back online.";
    return problem ? "Failed. It will be tried again soon." : "Waiting its turn";
}

function QueuedFile({ job }: { job: Job<Upload> }): ReactElement {
    const online = useOnline();
    const { file } = job.payload;
    const refused = job.state === "refused";
    return (
        <ListCard
            testID="queued"
            icon={refused ? CircleAlert : CloudUpload}
            tone={refused ? "bad" : "warn"}
            title={file.name}
            detail={formatSize(file.sizeBytes)}
        >
            {job.state === "sending" && (
                <ProgressBar fraction={job.progress} label={`Sending ${file.name}`} />
            )}
            <Txt
                variant="detail"
                tone={refused ? "bad" : "secondary"}
                role={refused ? "alert" : undefined}
            >
                {stateOf(job, online)}
            </Txt>
            <UploadActions job={job} />
        </ListCard>
    );
}

export function QueuedFiles({
    matches,
}: {
    matches: (upload: Upload) => boolean;
}): ReactElement | null {
    const jobs = uploads.useJobs(matches);
    if (jobs.length === 0) return null;
    return (
        <MenuGroup>
            {jobs.map((job) => (
                <QueuedFile key={job.id} job={job} />
            ))}
        </MenuGroup>
    );
}
