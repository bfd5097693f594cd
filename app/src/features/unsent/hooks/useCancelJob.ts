import { type Question, confirm } from "@/components/confirm";
import { toast, toastError } from "@/components/toast";
import { type Action, useAction } from "@/data/api/mutations";
import { catchUp } from "@/data/changes/channel";
import { cancelJob } from "@/data/outbox/jobs";
import { describeJob, type Job } from "@/data/outbox/kinds";

const TOO_LATE = {
    sent: ["Too late to cancel", "had already been sent."],
    unknown: ["It may have been too late", "may have arrived before the connection was lost."],
};

/** Stops a job, after a question if one is given, and says so if that came too late. */
export function useCancelJob(job: Job, question?: Question): Action<void, void> {
    return useAction(
        async () => {
            if (question && !(await confirm(question))) return;
            const outcome = await cancelJob(job.id);
            void catchUp();
            if (outcome === "stopped") return;
            const [title, fate] = TOO_LATE[outcome];
            toast({ title, body: `${describeJob(job).title} ${fate}`, tone: "warn" });
        },
        { onError: toastError },
    );
}
