import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { retryPaused, useOutbox } from "@/data/outbox/outbox";
import { StackScreen } from "@/features/shell/StackScreen";
import { UnsentRow, UnsentSheet } from "../components/UnsentRow";

export default function UnsentScreen(): ReactElement {
    const { jobs } = useOutbox();
    const [openId, setOpenId] = useState<string>();
    const opened = jobs.find(({ id }) => id === openId);
    const refusedFirst = [
        ...jobs.filter(({ state }) => state === "refused"),
        ...jobs.filter(({ state }) => state !== "refused"),
    ];
    return (
        <StackScreen title="Unsent work" scroll={false}>
            <PagedList
                query={{ data: jobs, error: null, refetch: retryPaused }}
                items={refusedFirst}
                header={
                    jobs.length > 0 && (
                        <Txt variant="detail" tone="secondary">
                            These stay on this phone until they are sent, you discard them or you
                            sign out.
                        </Txt>
                    )
                }
                renderItem={(job) => <UnsentRow job={job} onPress={() => setOpenId(job.id)} />}
                empty={
                    <EmptyState
                        icon={CircleCheck}
                        tone="good"
                        title="Everything is sent"
                        message="What you do offline waits here until you are connected again."
                    />
                }
            />
            {opened && <UnsentSheet job={opened} onClose={() => setOpenId(undefined)} />}
        </StackScreen>
    );
}
