import { expect, test } from "vitest";
import { isAt, placeWords, plainName, readLocation } from "./places";

const HOMES = {
    stLouis: "9 Cañada Court|St. Louis|MO|63101|O'Neill Park",
    austin: "5 Oak St|Austin|TX|78701|Hyde Park",
    dallas: "70 Austin St|Dallas|TX|75201",
    houston: "78701 Dallas Avenue|Houston|TX|77002",
    manhattan: "1 Bay Rd Unit A|New York|NY|10001",
    brooklyn: "1 Bay Rd #B|Brooklyn|NY|11201",
    gardenCity: "2 Elm Ln|Garden City|NY|11530",
    sanFrancisco: "3 Pine Way|San Francisco|CA|94102",
    sanDiego: "3 Front Way|San Diego|CA|92101",
    mtVernon: "4 Larkspur Ln|Mt. Vernon|OH|43050",
    mountainView: "6 Washington Dr|Mountain View|CA|94040",
    dc: "410 Quill St NE|Washington|DC|20002",
    seattle: "7 Fir Pl|Seattle|WA|98101",
    westPoint: "8 Fir Pl|West Point|VA|23181",
    charleston: "9 Fir Pl|Charleston|WV|25301",
    inOnePiece: "1 Ash Rd, Kent, OH 44240|||",
};
const places = Object.entries(HOMES).map(([name, text]) => {
    const [address, city, state, zip, neighborhood] = text.split("|");
    return { name, ...placeWords({ address, city, state, zip, neighborhood }) };
});

function found(typed: string): string {
    const isTown = places.some(({ town }) => town === plainName(typed));
    const there = places.filter(({ words }) => isAt(words, readLocation(typed, isTown)));
    return there.map(({ name }) => name).join(" ");
}

test.each<[string, string[]]>([
    ["stLouis", ["st louis", "Saint Louis, MO", "ST. LOUIS, Missouri 63101-2204", "st lou", "631"]],
    ["stLouis", ["canada ct", "9 Cañada Court", "oneill", "mo", "Missouri", "Missou"]],
    ["austin", ["Austin, TX", "austin tx", "Austin Texas", "Austin", "Austin, Te", "78701"]],
    ["austin", ["Austin, TX 78701, USA", "Hyde Park, TX", "hyde park austin tx", "Oak St, Austin"]],
    ["austin dallas", ["Aust"]],
    ["dallas", ["Austin St", "Austin Street, TX", "70 Austin St, Dallas, TX 75201", "Dallas"]],
    ["dallas", ["70 austin", "70 austin st dallas tx", "70 Austin Str", "70 Austin St Da"]],
    ["houston", ["Dallas Ave", "78701 Dallas"]],
    ["manhattan brooklyn", ["New York City", "NYC", "New York, NY", "new york city, ny"]],
    ["manhattan brooklyn gardenCity", ["New York", "NY"]],
    ["brooklyn", ["1 Bay Road, Apt. B", "Brooklyn, New York"]],
    ["sanFrancisco", ["San Fr", "San F", "San Francisco, Calif"]],
    ["mtVernon mountainView", ["Mount", "Moun"]],
    ["mtVernon", ["Mount Vernon", "Mt V", "Larkspur", "Larkspur, Mount Vernon, OH"]],
    ["dc seattle", ["Washington"]],
    ["dc", ["Washington, D.C.", "washington dc", "410 Quill St NE", "Quill Street Northeast"]],
    ["seattle", ["WA", "Seattle Washington", "Washington State"]],
    ["charleston", ["West Virginia"]],
    ["inOnePiece", ["Kent, Ohio", "Kent", "44240"]],
    ["", ["CT", "Louisiana", "st louis, IL", "ouis", "63102", "19 Cañada Court", "北京"]],
])("%j is what %j find", (homes, locations) => {
    for (const typed of locations) expect(found(typed), typed).toBe(homes);
});

test("no location finds every home", () => {
    expect(found(" ")).toBe(Object.keys(HOMES).join(" "));
});
