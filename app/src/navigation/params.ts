import type { Program } from "@mortgage/core/loan/kinds";
import type { PipelineView } from "@mortgage/core/loan/needs";

type Reopens = { scenarioId?: string };

/** Starts from the borrower's own application, in these programs or else its own and those suggested. */
type FromApplication = { fromApplication?: boolean; programs?: Program[] };

/** What a letter request starts from. */
export type HomeOffered = {
    price?: number;
    street?: string;
    city?: string;
    state?: string;
    zip?: string;
};

export type AccountScreens = {
    More: undefined;
    Notifications: undefined;
    Profile: undefined;
    Password: undefined;
    SecondStepSettings: undefined;
    Lender: undefined;
    Legal: undefined;
    DeleteAccount: undefined;
};

export type ApplicationScreens = {
    Application: { loanId?: string; step?: number } | undefined;
    Receipt: { loanId: string };
    ApplicationCopy: { loanId: string };
    Standing: { loanId: string };
    Amend: { loanId: string; step: number };
};

export type ContractScreens = {
    Contract: { loanId: string };
    ContractForm: { loanId: string; letterId?: string };
};

export type CoBorrowerScreens = {
    CoBorrower: { loanId: string };
    AddedPart: { loanId: string };
    Join: { loanId: string };
};

export type DeskScreens = {
    ReviewQueue: { documentId?: string } | undefined;
    Notes: { loanId: string };
    Leads: undefined;
};

export type DocumentsScreens = {
    Conditions: { loanId: string };
    ConditionEditor: { loanId: string; conditionId?: string };
    Upload: { loanId: string; conditionId?: string };
    Review: { loanId: string; documentId?: string };
    Documents: { loanId: string };
    PlaceFiles: { loanId: string };
    SharedFiles: undefined;
};

export type LettersScreens = {
    Clients: undefined;
    Partners: undefined;
    Letters: { loanId: string; request?: boolean } & HomeOffered;
    Letter: { loanId: string; letterId: string };
    LetterLimits: { loanId: string };
    Partner: undefined;
    Sharing: undefined;
    Invite: { code: string };
    ScannedInvite: { linkKey: string };
    OpenHouse: undefined;
};

export type ListingsScreens = {
    /** With `searchId`, it takes that saved search's criteria. */
    Listings: { searchId?: string } | undefined;
    Listing: { listingId: string };
    SavedSearches: undefined;
};

export type LoanScreens = {
    Loan: undefined;
    /** It gets `loanId` while it stands beside that loan. */
    Pipeline: { view?: PipelineView; loanId?: string } | undefined;
    LoanHome: { loanId: string };
    LoanDetail: { loanId: string; view?: PipelineView };
    Milestones: { loanId: string };
    LoanHistory: { loanId: string };
    VerifiedFigures: { loanId: string };
    DenyLoan: { loanId: string };
    DenialNotice: { loanId: string };
    Dates: { loanId: string };
    ArrangeClosing: { loanId: string };
    PastLoans: undefined;
};

export type MessagesScreens = {
    Messages: undefined;
    News: undefined;
    Thread: { loanId: string };
    Attachment: { loanId: string; messageId: string };
    NewsList: undefined;
    NewsPost: { postId: string };
    NewsEditor: { postId?: string } | undefined;
    Unsent: undefined;
};

export type ScanScreens = {
    /** With `replaces`, its pages take the place of that waiting file. */
    Scan: { loanId: string; conditionId?: string; replaces?: string; replacedPages?: number };
};

export type SigningScreens = {
    Disclosures: { loanId: string };
    /** With `documentId`, that document opens once the consent is given. */
    EConsent: { loanId: string; documentId?: string };
    Waiver: { loanId: string };
};

export type PaperlessScreens = {
    Explanation: { loanId: string; conditionId: string };
};

export type TeamScreens = {
    Team: undefined;
    Handover: undefined;
    LoanTeam: { loanId: string };
};

export type TermsScreens = {
    Terms: { loanId: string };
    TermsEditor: { loanId: string; documentId?: string };
    /** A disclosure beside the last estimate or, with no id, today's figures beside the last disclosure. */
    TermsChanges: { loanId: string; sendingId?: string };
};

export type ToolsScreens = {
    Tools: undefined;
    Payment: Reopens | undefined;
    Refinance: Reopens | undefined;
    Affordability:
        (Reopens & { clientId?: string; clientName?: string; price?: number }) | undefined;
    /** With `price`, or `linked` for figures that another screen has left, the last comparison is kept. */
    Compare: (Reopens & { price?: number; linked?: "yes" } & FromApplication) | undefined;
    /** `loan` is a comparison of one, as JSON. */
    Schedule: { loan: string };
    RateSheet: undefined;
};

export type Screens = AccountScreens &
    ApplicationScreens &
    ContractScreens &
    CoBorrowerScreens &
    DeskScreens &
    DocumentsScreens &
    LettersScreens &
    ListingsScreens &
    LoanScreens &
    MessagesScreens &
    PaperlessScreens &
    ScanScreens &
    SigningScreens &
    TeamScreens &
    TermsScreens &
    ToolsScreens;

export type ScreenName = keyof Screens;

/** A screen's props, which are its params. */
export type ScreenProps<Name extends ScreenName> = PropsFor<Screens[Name]>;

/** A screen's name, then its params if it has any. */
export type Destination = {
    [Name in ScreenName]: undefined extends Screens[Name]
        ? [name: Name, params?: Screens[Name]]
        : [name: Name, params: Screens[Name]];
}[ScreenName];

export type PropsFor<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;
