export interface NoteRow {
    id: string;
    loanId: string;
    authorId: string;
    /** Its `{body}`. */
    sealed: string;
    createdAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        notes: NoteRow;
    }
}
