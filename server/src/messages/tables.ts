import type { Flag } from "../platform/database/types";

export interface MessageRow {
    id: string;
    loanId: string;
    senderId: string;
    /** The agent who may read it: the one who had access when it was sent, unless it is hidden. */
    agentId: string | null;
    hiddenFromAgent: Flag;
    /** The text and the attachment's description. */
    sealed: string;
    attachmentKey: string | null;
    clientId: string | null;
    /** The loan's version when it was sent. */
    loanVersion: number;
    sentAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        messages: MessageRow;
        /** The last message of a thread that a user has read. */
        threadReads: { loanId: string; userId: string; messageId: string };
    }
}
