import { MAX_CONTRACT_FILES } from "@mortgage/core/api/contracts";
import { formatSize } from "@mortgage/core/documents/limits";
import FileText from "lucide-react-native/icons/file-text";
import Paperclip from "lucide-react-native/icons/paperclip";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { toApiError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { pickFiles } from "@/device/files/filePicker";
import { DocumentCard } from "@/features/documents/components/DocumentCard";
import { dropKeptFile, keepFile } from "@/features/documents/storage/keptFiles";
import { type ChosenFile, keepTyping, typingOf, useChosenFiles } from "../storage/typing";

function SentFile({ loanId, id }: { loanId: string; id: string }): ReactElement | undefined {
    const { data } = useApiQuery("GET /documents/:id", { params: { id }, loanId });
    return data && <DocumentCard document={data} />;
}

export function SentFiles({ loanId, ids }: { loanId: string; ids: string[] }): ReactElement[] {
    return ids.map((id) => <SentFile key={id} loanId={loanId} id={id} />);
}

/** Keeps those that pass the phone's checks, and rejects with why the others did not. */
async function chooseFiles(loanId: string, room: number): Promise<void> {
    const problems: string[] = [];
    for (const given of await pickFiles()) {
        try {
            if (typingOf(loanId).files.length >= room)
                throw new Error(`A contract takes ${MAX_CONTRACT_FILES} files at most.`);
            const file = await keepFile(given);
            await keepTyping(loanId, { files: [...typingOf(loanId).files, file] });
        } catch (error) {
            problems.push(`${given.name}: ${toApiError(error).message}`);
        }
    }
    if (problems.length > 0) throw new Error(problems.join("\n"));
}

async function removeFile(loanId: string, file: ChosenFile): Promise<void> {
    await keepTyping(loanId, {
        files: typingOf(loanId).files.filter(({ key }) => key !== file.key),
    });
    await dropKeptFile(file);
}

interface FileChooserProps {
    loanId: string;
    /** Those that the waiting offer has already. */
    sentIds: string[];
    disabled: boolean;
}

export function FileChooser({ loanId, sentIds, disabled }: FileChooserProps): ReactElement {
    const files = useChosenFiles(loanId).filter(
        ({ documentId = "" }) => !sentIds.includes(documentId),
    );
    const choosing = useAction(() => chooseFiles(loanId, MAX_CONTRACT_FILES - sentIds.length));
    return (
        <>
            <SentFiles loanId={loanId} ids={sentIds} />
            {files.length > 0 && (
                <MenuGroup>
                    {files.map((file) => (
                        <ListCard
                            key={file.key}
                            icon={FileText}
                            title={file.name}
                            detail={formatSize(file.sizeBytes)}
                            trailing={
                                !disabled && (
                                    <IconButton
                                        icon={X}
                                        tone="neutral"
                                        label={`Remove ${file.name}`}
                                        onPress={() => removeFile(loanId, file)}
                                    />
                                )
                            }
                        />
                    ))}
                </MenuGroup>
            )}
            {choosing.error && <Banner tone="bad" message={choosing.error.message} />}
            <Button
                kind="outline"
                icon={Paperclip}
                label={files.length + sentIds.length > 0 ? "Add another file" : "Choose file"}
                busy={choosing.pending}
                disabled={disabled}
                onPress={() => choosing.run()}
            />
        </>
    );
}
