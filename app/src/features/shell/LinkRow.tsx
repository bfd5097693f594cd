import type { ReactElement } from "react";
import type { Icon } from "@/components/Glyph";
import { MenuRow } from "@/components/MenuGroup";
import { linkTo } from "@/navigation/linkTo";
import type { Destination } from "@/navigation/params";

interface LinkRowProps {
    icon: Icon;
    label: string;
    detail?: string;
    to: Destination;
}

export function LinkRow({ to, ...row }: LinkRowProps): ReactElement {
    return <MenuRow {...row} {...linkTo(...to)} />;
}
