import type { TeamScreens } from "../params";
import type { Area } from "./screenEntry";

type Team = typeof import("@/features/team");

function team<Name extends keyof Team>(name: Name): () => Promise<{ default: Team[Name] }> {
    return async () => ({ default: (await import("@/features/team"))[name] });
}

export const teamArea: Area<TeamScreens> = {
    Team: { path: "more/team", roles: ["officer"], load: team("Team") },
    Handover: {
        path: "more/team/handover",
        roles: ["officer"],
        licensed: true,
        load: team("Handover"),
    },
    LoanTeam: { path: "loans/:loanId/team", load: team("LoanTeam") },
};
