import type { LimitKind } from "@mortgage/core/finance/programs/loanLimits";

export const TRAVIS = { place: "TX453", name: "TRAVIS", oneUnit: 900_000 };
export const HARRIS = { place: "TX201", name: "HARRIS", oneUnit: 500_000 };

/** A line in HUD's columns. Each further unit adds $300,000. */
function hudRow(program: string, { place, name, oneUnit }: typeof TRAVIS, day: string) {
    const limits = [0, 1, 2, 3].map((more) => String(oneUnit + more * 300_000).padStart(7, "0"));
    const start = `${(place ? "9999900000NON-METRO" : "").padEnd(60)}${program.padEnd(5)}S0250000`;
    return `${start}${limits.join("")}${place.padEnd(31)}${name.padEnd(23)}${day}02500002020 `;
}

export function hudFile({
    kind = "fha" as LimitKind,
    year = 2027,
    counties = [HARRIS, TRAVIS],
} = {}) {
    const [ceiling, program] = kind === "fha" ? ["ZZ203", "203B"] : ["ZZGSE", "GSE"];
    return [
        hudRow(ceiling, { place: "", name: "", oneUnit: 1_200_000 }, `${year - 1}1120`),
        hudRow(program, { place: "", name: "", oneUnit: 500_000 }, `${year}0101`),
        ...counties.map((county) => hudRow(program, county, "20140101")),
        " ".repeat(175),
        "",
    ].join("\r\n");
}

export function hudUpload(content: string | Uint8Array<ArrayBuffer>) {
    return { form: { file: new File([content], "limits.txt") } };
}
