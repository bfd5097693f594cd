import type { Area } from "../area";

export type LettersScreens = {
    Clients: undefined;
    Partners: undefined;
    Letters: { loanId: string; request?: boolean };
    LetterLimits: { loanId: string };
    Partner: undefined;
    Sharing: undefined;
    Invite: { code: string };
};

export const lettersArea: Area<LettersScreens> = {};
