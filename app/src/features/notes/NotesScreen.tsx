import { noteFields, type StaffNote } from "@mortgage/core/api/notes";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { Row, Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useOnline } from "@/data/api/connection";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { StackScreen } from "@/features/shell/StackScreen";
import { JobActions, progressOf } from "@/features/unsent/components/JobActions";
import type { ScreenProps } from "@/navigation/params";
import { layout } from "@/styles/layout";
import { formatDayAndTime } from "@/utils/moments";
import { begunNotes, keepNote, noteQueue } from "./storage";

function Composer({ loanId }: { loanId: string }): ReactElement {
    const [start] = useState(() => ({ body: begunNotes.useStore.getState().value[loanId] ?? "" }));
    const form = useTypedForm(noteFields, start);
    useEffect(
        () =>
            form.subscribe({
                formState: { values: true },
                callback: ({ values }) => void keepNote(loanId, values.body),
            }),
        [form, loanId],
    );
    const add = useAction(
        async ({ body }: { body: string }) => {
            await noteQueue.enqueue({ loanId, body }, { lane: `notes/${loanId}` });
            form.reset({ body: "" });
            await keepNote(loanId, "");
        },
        { onError: form.showError },
    );
    return (
        <Stack>
            <TextField
                multiline
                form={form}
                name="body"
                label="New note"
                hint="Only staff on this loan see it. No borrower or agent does."
            />
            <FormError form={form} />
            <Button label="Add note" busy={add.pending} onPress={form.submit(add.run)} />
        </Stack>
    );
}

function NoteCard({ note }: { note: StaffNote }): ReactElement {
    const { id: noteId, loanId, authorId, authorName, body, createdAt } = note;
    const isOwn = useUser().id === authorId;
    const removal = useApiMutation("DELETE /loans/:id/notes/:noteId", { onError: toastError });
    const when = formatDayAndTime(createdAt);
    async function remove(): Promise<void> {
        const question = { title: "Remove this note?", message: "It can't be brought back." };
        if (await confirm({ ...question, action: "Remove", danger: true, icon: Trash }))
            await removal.run({ params: { id: loanId, noteId } });
    }
    return (
        <Card>
            <Row>
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="label">{authorName}</Txt>
                    <Txt variant="caption" tone="secondary">
                        {when}
                    </Txt>
                </Stack>
                {isOwn && (
                    <IconButton
                        icon={Trash}
                        tone="neutral"
                        label={`Remove your note of ${when}`}
                        disabled={!removal.online}
                        onPress={remove}
                    />
                )}
            </Row>
            <Txt selectable>{body}</Txt>
        </Card>
    );
}

export default function NotesScreen({ loanId }: ScreenProps<"Notes">): ReactElement {
    const params = { id: loanId };
    const loan = useApiQuery("GET /loans/:id", { params }).data;
    const query = usePagedQuery("GET /loans/:id/notes", { params });
    const isLoading = begunNotes.useStore(({ status }) => status === "loading");
    const queued = noteQueue.useJobs((note) => note.loanId === loanId);
    const online = useOnline();
    const header = (
        <>
            {!isLoading && <Composer key={loanId} loanId={loanId} />}
            {[...queued].reverse().map((job) => (
                <Card key={job.id}>
                    <Txt variant="label" tone={job.state === "refused" ? "bad" : "secondary"}>
                        {progressOf(job, online)}
                    </Txt>
                    <Txt selectable>{job.payload.body}</Txt>
                    {job.state === "refused" && <JobActions job={job} name="this note" />}
                </Card>
            ))}
        </>
    );
    return (
        <StackScreen title="Staff notes" subtitle={loan?.borrowerName} scroll={false}>
            <PagedList
                cards
                query={query}
                header={header}
                renderItem={(note) => <NoteCard note={note} />}
                empty={
                    queued.length === 0 && (
                        <EmptyState
                            icon={Lock}
                            tone="neutral"
                            title="No notes yet"
                            message="Note a call, or what a colleague should know."
                        />
                    )
                }
            />
        </StackScreen>
    );
}
