import type { Area } from "../area";

export type ApplicationScreens = {
    Application: { loanId?: string; step?: number } | undefined;
    ApplicationCopy: { loanId: string };
    Amend: { loanId: string; step: number };
};

export const applicationArea: Area<ApplicationScreens> = {};
