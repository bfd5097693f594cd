import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";

export function InviteNote({ code }: { code: string }): ReactElement {
    return <Banner icon={Ticket} title="You have an invite" message={`Your code is ${code}.`} />;
}
