import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactElement, useState } from "react";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { retryPaused, useOutbox } from "@/data/outbox/outbox";
import { UnsentScan } from "@/features/scan/components/UnsentScans";
import { useUnsentScans } from "@/features/scan/storage/scannedPages";
import { StackScreen } from "@/features/shell/StackScreen";
import { UnsentRow, UnsentSheet } from "../components/UnsentRow";

export default function UnsentScreen(): ReactElement {
    const { jobs } = useOutbox();
    const scans = useUnsentScans();
    const [openId, setOpenId] = useState<string>();
    const opened = jobs.find(({ id }) => id === openId);
    const refusedFirst = [
        ...jobs.filter(({ state }) => state === "refused"),
        ...scans,
        ...jobs.filter(({ state }) => state !== "refused"),
    ];
    return (
        <StackScreen title="Unsent work" scroll={false}>
            <PagedList
                query={{ data: jobs, error: null, refetch: retryPaused }}
                items={refusedFirst}
                header={
                    refusedFirst.length > 0 && (
                        <Txt variant="detail" tone="secondary">
                            These stay on this phone until they are sent, you discard them or you
                            sign out.
                        </Txt>
                    )
                }
                renderItem={(item) =>
                    "pages" in item ? (
                        <UnsentScan scan={item} />
                    ) : (
                        <UnsentRow job={item} onPress={() => setOpenId(item.id)} />
                    )
                }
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
