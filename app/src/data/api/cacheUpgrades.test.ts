import { routes } from "@mortgage/core/api/routes";
import stored from "../../../test/formats/0.1.0-cache.json";
import { decodeStored } from "../storage/storage";
import { readKey } from "./cache";
import { cacheUpgrades } from "./cacheUpgrades";

function open({ userId, cache }) {
    const text = JSON.stringify({ version: 1, value: cache });
    const { queries } = decodeStored("cache", text, cacheUpgrades(userId)).clientState;
    return queries.map(({ queryKey, state: { data } }) => {
        const { route, paged } = readKey(queryKey);
        return [route, paged ? data.pages[0] : data];
    });
}

// If this fails, a reply has gained a field that screens would miss in an old cache: add a step.
test.each(Object.values(stored).flatMap(open))(
    "%s as version 1 cached it has today's shape",
    (route, reply) => expect(reply).toMatchObject(routes[route].response.parse(reply)),
);

test.each([
    ["agent", ["talk", "follow"]],
    ["borrower", ["talk", "confide", "follow", "finances", "own"]],
    ["officer", ["talk", "confide", "follow", "finances", "manage", "decide", "assign"]],
])("the %s keeps their rights on a cached loan and thread", (who, rights) => {
    const replies = Object.fromEntries(open(stored[who]));
    expect(replies["GET /loans/:id"].rights).toEqual(rights);
    expect(replies["GET /loans/:id/thread"].rights).toEqual(rights);
});
