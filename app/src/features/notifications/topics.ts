import type { Notification } from "@mortgage/core/api/notifications";
import type { NotificationType } from "@mortgage/core/loan/events/topics";
import type { Role } from "@mortgage/core/loan/kinds";
import { accountMay } from "@mortgage/core/loan/rights";
import FileBadge from "lucide-react-native/icons/file-badge";
import FileText from "lucide-react-native/icons/file-text";
import Flag from "lucide-react-native/icons/flag";
import Handshake from "lucide-react-native/icons/handshake";
import House from "lucide-react-native/icons/house";
import ListChecks from "lucide-react-native/icons/list-checks";
import MapPinHouse from "lucide-react-native/icons/map-pin-house";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Newspaper from "lucide-react-native/icons/newspaper";
import Percent from "lucide-react-native/icons/percent";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";
import type { Icon } from "@/components/Glyph";
import { markNotificationsRead } from "@/data/changes/channel";
import { navigate } from "@/navigation/navigate";
import type { Destination } from "@/navigation/params";
import { TABS_OF } from "@/navigation/tabs";

export const TOPIC_ICONS: Record<NotificationType, Icon> = {
    milestone: Flag,
    condition: ListChecks,
    document: FileText,
    finding: TriangleAlert,
    letter: FileBadge,
    contract: House,
    message: MessageCircle,
    news: Newspaper,
    listing: MapPinHouse,
    partner: Handshake,
    client: Handshake,
    terms: Percent,
    team: Users,
};

const PARTNER_SCREENS: Record<Role, Destination> = {
    borrower: ["Sharing"],
    agent: ["Partner"],
    officer: ["Partners"],
};

/** The screen that a notification concerns. */
export function destinationOf({ type, refId, loanId }: Notification, role: Role): Destination {
    if (type === "news") return ["NewsPost", { postId: refId }];
    if (type === "listing") return ["Listings", { searchId: refId }];
    if (type === "client") return accountMay({ role }, "refer") ? ["Clients"] : ["Partners"];
    if (!loanId) return type === "partner" ? PARTNER_SCREENS[role] : [TABS_OF[role][0]];
    if (type === "message") return ["Thread", { loanId }];
    if (type === "finding") return ["Review", { loanId, documentId: refId }];
    if (type === "terms") return ["Terms", { loanId }];
    if (type === "document" && refId === loanId) return ["Disclosures", { loanId }];
    if (type === "letter") return ["Letters", { loanId }];
    if (type === "contract") return ["Contract", { loanId }];
    if (accountMay({ role }, "lend")) {
        return type === "document"
            ? ["Review", { loanId, documentId: refId }]
            : ["LoanDetail", { loanId }];
    }
    if (type === "condition") return ["Conditions", { loanId }];
    if (type === "document") return ["Documents", { loanId }];
    if (type === "team") return ["LoanTeam", { loanId }];
    // Of a loan's updates, only an amendment has a record of its own.
    if (type === "milestone" && refId !== loanId) return ["ApplicationCopy", { loanId }];
    return ["LoanHome", { loanId }];
}

export function openNotification(notification: Notification, role: Role): void {
    // Offline it stays unread, which loses nothing.
    if (!notification.read) markNotificationsRead({ ids: [notification.id] }).catch(() => {});
    navigate(...destinationOf(notification, role));
}
