import { accountMay } from "@mortgage/core/loan/rights";
import Archive from "lucide-react-native/icons/archive";
import BellRing from "lucide-react-native/icons/bell-ring";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Handshake from "lucide-react-native/icons/handshake";
import KeyRound from "lucide-react-native/icons/key-round";
import Landmark from "lucide-react-native/icons/landmark";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Newspaper from "lucide-react-native/icons/newspaper";
import Percent from "lucide-react-native/icons/percent";
import Scale from "lucide-react-native/icons/scale";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import type { Icon } from "@/components/Glyph";
import { ListCard } from "@/components/ListCard";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import { useUnsentCount } from "@/features/unsent/hooks/useUnsentCount";
import { shareApp } from "@/features/partners/shareApp";
import { openPrivacyNotice } from "@/features/welcome/privacyNotice";
import { useUser } from "@/data/session/session";
import { CAN_LOCK } from "@/device/lock/biometrics";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import type { Destination } from "@/navigation/params";
import { type Persona, personaOf } from "@/navigation/tabs";
import { TabScreen } from "@/features/shell/TabScreen";
import type { Tone } from "@/theme/tokens";
import { AccountSwitch, LockSwitch } from "../components/switches";
import { ThemeChips } from "../components/ThemeChips";
import { useSignOut } from "../hooks/useSignOut";

interface Link {
    label: string;
    detail: string;
    icon: Icon;
    tone?: Tone;
    to: Destination;
}

const NEWS: Link = {
    label: "News",
    detail: "From your loan officer",
    icon: Newspaper,
    tone: "warn",
    to: ["NewsList"],
};

const TEAM: Link = {
    label: "Team",
    detail: "Colleagues and cover",
    icon: Users,
    tone: "warn",
    to: ["Team"],
};

const ROLE_SECTIONS: Record<Persona, { eyebrow: string; title: string; links: Link[] }> = {
    borrower: {
        eyebrow: "Borrower",
        title: "Your loans",
        links: [
            {
                label: "Your agent",
                detail: "Who can follow your loan",
                icon: Handshake,
                tone: "good",
                to: ["Sharing"],
            },
            {
                label: "Past loans",
                detail: "Closed, withdrawn or denied",
                icon: Archive,
                tone: "neutral",
                to: ["PastLoans"],
            },
            NEWS,
        ],
    },
    agent: {
        eyebrow: "Real-estate agent",
        title: "Your lender",
        links: [
            {
                label: "Loan officer partner",
                detail: "Who your clients go to",
                icon: Handshake,
                tone: "good",
                to: ["Partner"],
            },
            NEWS,
        ],
    },
    officer: {
        eyebrow: "Loan officer",
        title: "The lender",
        links: [
            {
                label: "Rate sheet",
                detail: "The rates in the calculators",
                icon: Percent,
                tone: "good",
                to: ["RateSheet"],
            },
            {
                label: "Lender details",
                detail: "Printed on letters and notices",
                icon: Landmark,
                to: ["Lender"],
            },
            TEAM,
        ],
    },
    processor: { eyebrow: "Processor", title: "The lender", links: [TEAM] },
};

function share(): Promise<void> {
    return shareApp().then((how) => {
        if (how === "copied") toast("Link copied");
    }, toastError);
}

export default function MoreScreen(): ReactElement {
    const user = useUser();
    const unsent = useUnsentCount();
    const signOut = useSignOut();
    const { eyebrow, title, links } = ROLE_SECTIONS[personaOf(user)];

    return (
        <TabScreen eyebrow={eyebrow} title="More">
            <MenuGroup>
                <ListCard
                    leading={<Avatar name={user.name} size={52} />}
                    title={user.name}
                    detail={user.email}
                    excerpt
                    aria-label={`Profile, ${user.name}`}
                    onPress={() => navigate("Profile")}
                />
                {unsent > 0 && (
                    <ListCard
                        icon={CloudUpload}
                        tone="warn"
                        title="Unsent work"
                        trailing={<Badge tone="warn" label={`${unsent} waiting`} />}
                        onPress={() => navigate("Unsent")}
                    />
                )}
            </MenuGroup>
            <Section quiet title={title}>
                <MenuGroup>
                    {links.map(({ to, ...row }) => (
                        <MenuRow key={row.label} {...row} {...linkTo(...to)} />
                    ))}
                </MenuGroup>
            </Section>
            <Section quiet title="Notifications">
                <MenuGroup>
                    <AccountSwitch
                        setting="pushEnabled"
                        icon={BellRing}
                        label="Alerts"
                        detail="While the app is open"
                    />
                    <AccountSwitch
                        setting="emailEnabled"
                        icon={Mail}
                        label="E-mail"
                        detail="Send me what I have not read"
                    />
                </MenuGroup>
            </Section>
            <Section quiet title="Appearance">
                <ThemeChips />
            </Section>
            <Section quiet title="Security">
                <MenuGroup>
                    {CAN_LOCK && <LockSwitch />}
                    <MenuRow
                        icon={KeyRound}
                        label={user.hasPassword ? "Change password" : "Set a password"}
                        onPress={() => navigate("Password")}
                    />
                    {accountMay(user, "lend") && (
                        <MenuRow
                            icon={Smartphone}
                            label="Two-step sign-in"
                            onPress={() => navigate("SecondStepSettings")}
                        />
                    )}
                    <MenuRow icon={LogOut} tone="neutral" label="Sign out" onPress={signOut} />
                    <MenuRow
                        icon={Trash}
                        tone="bad"
                        label="Delete account"
                        onPress={() => navigate("DeleteAccount")}
                    />
                </MenuGroup>
            </Section>
            <Section quiet title="About">
                <MenuGroup>
                    <MenuRow icon={Share2} tone="good" label="Share the app" onPress={share} />
                    <MenuRow
                        icon={ShieldCheck}
                        label="Privacy notice"
                        onPress={openPrivacyNotice}
                    />
                    <MenuRow
                        icon={Scale}
                        tone="neutral"
                        label="Legal"
                        onPress={() => navigate("Legal")}
                    />
                </MenuGroup>
            </Section>
        </TabScreen>
    );
}
