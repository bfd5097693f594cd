import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { spellingsOf } from "@mortgage/core/listings/places";
import { formatAddress } from "@mortgage/core/loan/application/applicants";
import { WHO } from "@mortgage/core/loan/application/steps";
import { isFinal, type LoanStatus } from "@mortgage/core/loan/status";
import { folded } from "@mortgage/core/text/folding";
import { homesOf } from "../contracts/store";
import type { Api, Ctx } from "../http/call";
import { requestOf } from "../letters/store";
import { followedBy } from "../loan/access";
import { loadLoans, presentLoan } from "../loan/store";
import { batches, mapPage, toPage } from "../platform/database/paging";

interface Listed {
    id: string;
    name: string;
    loan?: { id: string; status: LoanStatus; borrowerName: string; coBorrowerName: string | null };
    /** The list runs from the highest to the lowest. */
    place: string;
}

/** Every client, with the latest loan that they share. One agent has few enough to sort here. */
async function clientsOf(ctx: Ctx): Promise<Listed[]> {
    const { db, user } = ctx;
    const shared = followedBy(ctx).select("loanId");
    const places = await db
        .selectFrom(shared.as("shared"))
        .innerJoin("loans", "loans.id", "shared.loanId")
        .innerJoin("loanMembers as client", "client.loanId", "shared.loanId")
        .select(["client.userId", "loans.id", "loans.status", "borrowerName", "coBorrowerName"])
        .where("client.part", "in", WHO)
        .where("client.leftAt", "is", null)
        .orderBy("shared.loanId")
        .execute();
    const latest = new Map(places.map((place) => [place.userId, place]));
    const clients = await db
        .selectFrom("users")
        .select(["id", "name"])
        .where("agentId", "=", user.id)
        .where("removedAt", "is", null)
        .execute();
    return clients
        .map((client) => {
            const loan = latest.get(client.id);
            const rank = loan ? (isFinal(loan.status) ? 0 : 2) : 1;
            return { ...client, loan, place: `${rank}${client.id}` };
        })
        .sort((a, b) => (a.place < b.place ? 1 : -1));
}

function loanIdsOf(clients: Listed[]): string[] {
    return clients.flatMap(({ loan }) => loan?.id ?? []);
}

/** By loan, the home of its contract, or else of its last letter since one fell through. Never the application's. */
async function knownAddresses(ctx: Ctx, loanIds: string[]): Promise<Map<string, string>> {
    const homes = await homesOf(ctx, loanIds);
    const known = new Map([...homes].map(([id, home]) => [id, formatAddress(home)]));
    for (const some of batches(loanIds.filter((id) => !homes.has(id)))) {
        const letters = await ctx.db
            .selectFrom("letters")
            .selectAll()
            .where("loanId", "in", some)
            .where((eb) =>
                eb("status", "=", "issued").or(eb.and({ status: "requested", voidedAt: null })),
            )
            .where(({ not, exists, selectFrom }) =>
                not(
                    exists(
                        selectFrom("contracts")
                            .select("contracts.id")
                            .whereRef("contracts.loanId", "=", "letters.loanId")
                            .whereRef("contracts.id", ">", "letters.id")
                            .where("contracts.status", "=", "fell_through"),
                    ),
                ),
            )
            .orderBy("id")
            .execute();
        for (const letter of letters) {
            const { address } = requestOf(ctx, letter);
            if (address) known.set(letter.loanId, address);
        }
    }
    return known;
}

export function clientRoutes(api: Api): void {
    api.on("GET /clients", async (ctx, { query: { search, cursor } }) => {
        const words = folded(search).match(/\S+/g) ?? [];
        const rest = (await clientsOf(ctx)).filter(({ place }) => !cursor || place < cursor);
        const candidates = words.length > 0 ? rest : rest.slice(0, PAGE_SIZE + 1);
        const addresses = await knownAddresses(ctx, loanIdsOf(candidates));
        const addressOf = ({ loan }: Listed): string => (loan && addresses.get(loan.id)) ?? "";
        const found = candidates.filter((client) => {
            const { name, loan } = client;
            const known = [name, loan?.borrowerName, loan?.coBorrowerName];
            const text = [folded(known.join(" ")), ...spellingsOf(addressOf(client))].join(" ");
            return words.every((word) => text.includes(word));
        });
        const page = toPage(found, ({ place }) => place);
        const loans = await loadLoans(ctx.db, loanIdsOf(page.items));
        return mapPage(page, (client) => {
            const loan = loans.find(({ id }) => id === client.loan?.id);
            return {
                ...client,
                loan: loan ? presentLoan(ctx, loan) : null,
                address: addressOf(client) || null,
            };
        });
    });
}
