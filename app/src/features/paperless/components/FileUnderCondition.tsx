import type { Condition } from "@mortgage/core/api/conditions";
import type { Message } from "@mortgage/core/api/messages";
import { takesFiles } from "@mortgage/core/conditions/rules";
import { pageLimitProblem } from "@mortgage/core/documents/limits";
import FolderInput from "lucide-react-native/icons/folder-input";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { MenuGroup } from "@/components/MenuGroup";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { ConditionCard } from "@/features/conditions/components/ConditionCard";

/** What this reader may file a message's file under. */
export function useFilingChoices({ loanId, senderId }: Message): Condition[] {
    const params = { id: loanId };
    const { id: userId } = useUser();
    const thread = useApiQuery("GET /loans/:id/thread", { params }).data;
    // On a draft an officer has the thread, and no conditions.
    const may = thread?.rights.includes(senderId === userId ? "follow" : "finances") ?? false;
    const list = useApiQuery("GET /loans/:id/conditions", { params, enabled: may }).data;
    return may && list ? list.items.filter((each) => takesFiles(thread!, each)) : [];
}

interface FileUnderConditionProps {
    message: Message;
    choices: Condition[];
}

export function FileUnderCondition({ message, choices }: FileUnderConditionProps): ReactElement {
    const [open, setOpen] = useState(false);
    const filing = useApiMutation("POST /loans/:id/messages/:messageId/file");

    async function fileUnder({ id, title, pages, verdict }: Condition): Promise<void> {
        const { mime, pages: adding } = message.attachment!;
        const problem = mime === "application/pdf" && pageLimitProblem(pages, adding);
        const asLongFile = (): Promise<boolean> =>
            confirm({
                title: "File it as a loan document?",
                message:
                    "It has more pages than this item has room for. As a document of the loan it still answers the item.",
                action: "File it",
                icon: FolderInput,
            });
        if (problem && !(await asLongFile())) return;
        const filed = await filing.run({
            params: { id: message.loanId, messageId: message.id },
            body: {
                conditionId: id,
                longFile: Boolean(problem),
                seenVerdict: verdict || undefined,
            },
        });
        if (!filed) return;
        setOpen(false);
        toast(`Filed under ${title}`);
    }

    return (
        <>
            <Button
                kind="tinted"
                icon={FolderInput}
                label="File under a condition"
                busy={filing.pending}
                disabled={!filing.online}
                onPress={() => {
                    filing.reset();
                    setOpen(true);
                }}
            />
            <Sheet
                open={open}
                title="What is it for?"
                detail="A copy goes for review. The message keeps its file."
                onClose={() => setOpen(false)}
            >
                {filing.error && <Banner tone="bad" message={filing.error.message} />}
                <MenuGroup>
                    {choices.map((condition) => (
                        <ConditionCard
                            key={condition.id}
                            condition={condition}
                            onPress={() => fileUnder(condition)}
                        />
                    ))}
                </MenuGroup>
            </Sheet>
        </>
    );
}
