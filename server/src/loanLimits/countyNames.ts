const HUD_WIDTH = 15;

/** Names that HUD's width cuts, or whose capitals follow no rule. */
const SPELLINGS = new Map(
    [
        ...["Colonial Heights City", "District of Columbia", "East Baton Rouge"],
        ...["Eastern District", "Fairbanks North Star", "Ketchikan Gateway", "Lake and Peninsula"],
        ...["Lake of the Woods", "Matanuska-Susitna", "Northern Islands", "Northwest Arctic"],
        ...["Prince of Wales-Hyder", "Southeast Fairbanks", "St. Croix Island"],
        ...["St. John the Baptist", "St. Thomas Island", "West Baton Rouge", "Western District"],
        ...["DeKalb", "DeSoto", "DeWitt", "DuPage", "LaGrange", "LaMoure", "LaPorte", "LaSalle"],
    ].map((name) => [name.toUpperCase().slice(0, HUD_WIDTH).trim(), name]),
);

/** What is left of "Census Area", "City and Borough", "Borough" or "Municipality". */
const ALASKAN_KIND = / (C|CE\w*( A\w*)?|CITY A\w*|B|BOR\w*|MUNIC\w*)$/;

/** Alaskan areas that no longer exist, and that the conforming file still lists. */
const DISSOLVED = ["AK201", "AK232", "AK261", "AK280"];

export function isDissolved(state: string, county: string): boolean {
    return DISSOLVED.includes(state + county);
}

/** "ST. MARY'S" reads "St. Mary's", and "FALLS CHURCH CI" reads "Falls Church City". */
export function countyName(state: string, hudName: string): string {
    const name =
        state === "AK" ? hudName.replace(ALASKAN_KIND, "") : hudName.replace(/ CI?T?$/, " CITY");
    return (
        SPELLINGS.get(hudName) ??
        name
            .toLowerCase()
            .replace(/(?<=^|[ -]|^mc|^o')\p{L}/gu, (letter) => letter.toUpperCase())
            .replace(/ (And|Of|The|Du|Qui)(?= )/g, (word) => word.toLowerCase())
    );
}
