import type { ReactElement } from "react";
import type { Icon } from "@/components/Glyph";
import { MenuRow } from "@/components/MenuGroup";
import { navigate } from "@/navigation/navigate";
import type { Destination } from "@/navigation/params";

interface LinkRowProps {
    icon: Icon;
    label: string;
    detail?: string;
    to: Destination;
}

export function LinkRow({ to, ...row }: LinkRowProps): ReactElement {
    return <MenuRow {...row} onPress={() => navigate(...to)} />;
}
