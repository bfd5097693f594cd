import { rule, type EventRule, type Present, type Wording } from "./rule";

type Named = { name: string };
type Consent = Named & { wording: string };
type Sent = { senderName: string; byBorrower: boolean };

function aboutPartner(title: string, body: (name: string) => string): EventRule<Named> {
    return {
        stale: ["people"],
        notifies: { as: "partner", to: { named: ({ name }) => ({ title, body: body(name) }) } },
    };
}

function aboutClient(title: string): EventRule<Named> {
    return {
        stale: ["people", "invites"],
        notifies: { as: "client", to: { named: ({ name }) => ({ title, body: name }) } },
    };
}

function membership<Data>(history: (data: Data) => string): EventRule<Data> {
    return { seenBy: "finances", stale: ["loan"], history };
}

const BOTH_AGREE = "An agent sees the loan only while you both agree, in More, Your agent.";

const doer = ({ isOwn }: Present): string => (isOwn ? "You" : "Your co-borrower");

const agreed = ({ name, wording }: Consent): string =>
    `Agreed to share the loan with ${name} (wording of ${wording})`;

/** It quotes nothing, since the message can be hidden later. */
const messageFrom = ({ senderName, byBorrower }: Sent, { borrowerName }: Present): Wording => ({
    title: `Message from ${senderName}`,
    body: byBorrower ? undefined : `About ${borrowerName}'s loan`,
});

const newOfficer = ({ name }: Named, { borrowerName }: Present): Wording => ({
    title: `${name} is now the loan officer`,
    body: borrowerName,
});

export const PEOPLE_EVENTS = {
    handedOver: rule<Named & { finished: boolean }>({
        seenBy: "talk",
        stale: ["loan"],
        history: ({ name }) => `Handed the loan to ${name}`,
        notifies: {
            as: "milestone",
            when: ({ finished }) => !finished,
            to: {
                borrower: ({ name }) => ({ title: `${name} is now your loan officer` }),
                agent: newOfficer,
                teammate: newOfficer,
                officer: (_, now) => ({
                    title: "A loan was handed to you",
                    body: now.borrowerName,
                }),
            },
        },
    }),
    movedByInvite: membership<Named>(
        ({ name }) => `Moved the application to ${name} with an invite`,
    ),
    agentChanged: {
        ...membership<{ name: string | null }>(({ name }) =>
            name ? `Chose ${name} as agent` : "Removed the agent",
        ),
        notifies: {
            as: "milestone",
            to: {
                coBorrower: ({ name }, { borrowerName }) => ({
                    title: `${borrowerName} ${name ? `chose ${name} as agent` : "removed the agent"}`,
                    body: name ? BOTH_AGREE : undefined,
                }),
            },
        },
    } as EventRule<{ name: string | null }>,
    agentLeft: membership<object>(() => "Left the loan by deleting their account"),
    sharingStopped: rule<{ isJoint?: boolean }>({
        ...membership(() => "Stopped sharing the loan with the agent"),
        notifies: {
            as: "milestone",
            when: ({ isJoint = false }) => isJoint,
            to: {
                borrower: (_, now) => ({
                    title: `${doer(now)} stopped sharing with the agent`,
                    body: BOTH_AGREE,
                }),
            },
        },
    }),
    /** One of two has agreed. */
    sharingAgreed: rule<Consent>({
        ...membership(agreed),
        notifies: {
            as: "milestone",
            to: {
                borrower: ({ name }, now) => ({
                    title: `${doer(now)} agreed to share with ${name}`,
                    body: BOTH_AGREE,
                }),
            },
        },
    }),
    sharingStarted: rule<Consent>({
        seenBy: "follow",
        stale: ["loan"],
        history: agreed,
        notifies: {
            as: "milestone",
            to: {
                agent: (_, now) => ({
                    title: "A client shares their loan with you",
                    body: now.borrowerName,
                }),
            },
        },
    }),

    messageSent: rule<Sent>({
        seenBy: "talk",
        stale: ["thread"],
        notifies: {
            as: "message",
            to: {
                borrower: ({ senderName }) => ({ title: `Message from ${senderName}` }),
                agent: messageFrom,
                officer: messageFrom,
            },
        },
    }),
    messageHidden: rule({ seenBy: "talk", stale: ["thread", "inbox"] }),
    messageSettled: rule({ seenBy: "manage", stale: ["loan"] }),
    threadRead: rule({ stale: ["thread", "inbox"] }),

    clientJoined: aboutClient("A client accepted your invite"),
    clientMovedIn: aboutClient("Your partner's client chose you as their loan officer"),
    clientMovedAway: aboutClient("A borrower chose another loan officer"),
    partnerRequested: aboutPartner(
        "An agent asks to be your partner",
        (name) => `Accept or decline ${name} in Partners.`,
    ),
    partnerAccepted: aboutPartner(
        "Partner request accepted",
        (name) => `Clients whom you invite now go to ${name}.`,
    ),
    partnerDeclined: aboutPartner(
        "Partner request declined",
        (name) => `It was declined by ${name}.`,
    ),
    partnerWithdrawn: aboutPartner(
        "Partner request withdrawn",
        (name) => `It was withdrawn by ${name}.`,
    ),
    partnerEnded: aboutPartner(
        "Partnership ended",
        (name) => `You are no longer partners with ${name}.`,
    ),
    /** Someone's name, phone or settings, or whom they work with. */
    peopleChanged: rule({ stale: ["people"] }),
    invitesChanged: rule({ stale: ["invites"] }),
};
