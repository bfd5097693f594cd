import type { PlacedTeammate } from "@mortgage/core/api/team";
import { staffTitle } from "@mortgage/core/loan/team";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { navigate } from "@/navigation/navigate";
import { daysLine } from "../wording";
import { PersonRow } from "./PersonRow";
import { TeammateSheet } from "./TeammateSheet";

interface TeammatesProps {
    teammates: PlacedTeammate[];
    /** All of the reader's loans if left out. */
    loanId?: string;
    /** A finished loan can only lose teammates. */
    finished?: boolean;
}

/** An officer's teammates, with the ways to add and change them. */
export function Teammates({ teammates, loanId, finished }: TeammatesProps): ReactElement {
    const [open, setOpen] = useState<{ teammate?: PlacedTeammate }>();
    const isSetElsewhere = ({ onAllLoans }: PlacedTeammate): boolean =>
        onAllLoans && Boolean(loanId);
    return (
        <>
            <MenuGroup>
                {teammates.map((teammate) => (
                    <PersonRow
                        key={`${teammate.id}/${teammate.onAllLoans}`}
                        name={teammate.name}
                        details={[
                            staffTitle(teammate),
                            isSetElsewhere(teammate) && "On all your loans",
                            daysLine(teammate),
                        ]}
                        onPress={() =>
                            isSetElsewhere(teammate) ? navigate("Team") : setOpen({ teammate })
                        }
                    />
                ))}
                {!finished && (
                    <MenuRow icon={UserPlus} label="Add a teammate" onPress={() => setOpen({})} />
                )}
            </MenuGroup>
            {open && (
                <TeammateSheet
                    {...{ ...open, loanId, finished }}
                    taken={teammates.filter((each) => !isSetElsewhere(each)).map(({ id }) => id)}
                    onClose={() => setOpen(undefined)}
                />
            )}
        </>
    );
}
