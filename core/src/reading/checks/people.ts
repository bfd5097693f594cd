import { folded } from "../../text/folding";
import type { NameParts } from "../../text/names";
import { isTypo, tellingWords } from "../../text/respelling";
import type { Paper } from "../reading";

/** Those that neither begin their name nor share its first two letters. */
const NICKNAMES =
    `william bill billy liam, robert bob bobby bert, richard dick, john jack sean, james jim jimmy,
    edward ted ned, theodore ted, margaret peggy meg greta, elizabeth beth betty betsy liz lisa libby,
    anthony tony, antonio tony, andrew drew, charles chuck, henry hank harry, thomas tom, katherine catherine kate cathy kathy,
    rebecca becky, patricia trish tricia, christina christine kristina tina, alexander alejandro alexandra sasha sandy xander,
    sarah sally, mary molly polly, ann anne nancy, virginia ginny, eugene gene, victoria tori, amanda mandy,
    cynthia cindy, lawrence larry, gerald jerry, jose pepe, francisco paco pancho, guillermo memo, jesus chuy,
    ignacio nacho, guadalupe lupe, enrique kike, mohammed muhammad, geoffrey jeff, frederick rick, barbara babs`
        .split(",")
        .map((names) => names.trim().split(" "));

const NOT_PART = /^(mr|mrs|ms|dr|jr|sr|ii|iii|iv|de|del|la|van|von|der|da|bin)$/;

function partsOf(name = ""): string[] {
    const parts = folded(name.replace(/[-,.]/g, " ")).match(/\p{L}+/gu) ?? [];
    const telling = parts.filter((part) => !NOT_PART.test(part));
    return telling.length > 0 ? telling : parts;
}

/** Letters that OCR takes for each other become one. */
function asSeen(word: string): string {
    return word.replaceAll("rn", "m").replace(/[il]/g, "l").replace(/[ce]/g, "e");
}

function isSpelled(word: string, name: string): boolean {
    if (Math.abs(word.length - name.length) > 2) return false;
    // One slip leaves the start or the end as it is.
    const isNear = word.startsWith(name.slice(0, 2)) || word.endsWith(name.slice(-2));
    return isNear && isTypo(asSeen(word), asSeen(name));
}

function isShortFor(word: string, name: string): boolean {
    const isNickname = NICKNAMES.some((names) => names.includes(word) && names.includes(name));
    return isNickname || name.startsWith(word) || word.startsWith(name) || isSpelled(word, name);
}

/** `maybe` is for a former last name, an initial, or a name that stands elsewhere on the page. */
export type Naming = "yes" | "maybe" | "no";

export function namingOf(
    { names, words }: Pick<Paper, "names" | "words">,
    person: NameParts,
): Naming {
    const [firsts, middles, lasts] = [person.firstName, person.middleName, person.lastName].map(
        partsOf,
    );
    const givens = [...firsts, ...middles.filter((middle) => middle.length > 1)];
    // A bank prints De La Cruz as DELACRUZ, or runs a whole name together.
    const spellings = [...new Set([...lasts, folded(person.lastName ?? "").replaceAll(" ", "")])];
    const isLast = (word: string): boolean =>
        spellings.some((last) => isSpelled(word, last) || (last.length > 4 && word.includes(last)));
    const isFirst = (word: string): boolean =>
        word === firsts.join("") ||
        firsts.some((first) => word.length > 1 && isShortFor(word, first));
    const isGiven = (word: string): boolean =>
        givens.some((given) => isShortFor(word, given) || word.slice(0, 2) === given.slice(0, 2));

    const holders = names.map(partsOf);
    const hasLast = (parts: string[]): boolean => lasts.length === 0 || parts.some(isLast);
    if (holders.some((parts) => hasLast(parts) && parts.some(isFirst))) return "yes";
    const isRelated = (parts: string[]): boolean => {
        const others = parts.filter((part) => !isLast(part));
        // A middle initial says nothing where a first name is spelled out.
        const spelled = others.filter((part, at) => part.length > 1 || at === 0);
        return hasLast(parts) ? spelled.length === 0 || spelled.some(isGiven) : parts.some(isFirst);
    };
    // A paper spells a name of another script in Latin letters.
    if (holders.some(isRelated) || !/[a-z]/.test(firsts.join(""))) return "maybe";
    if (!hasLast(words)) return "no";
    if (words.some((word) => firsts.some((first) => isSpelled(word, first))))
        return names.length === 0 ? "yes" : "maybe";
    return holders.some(hasLast) ? "no" : "maybe";
}

/** The share of a firm's telling words that a paper has. */
export function shareOn({ words }: Paper, name: string | string[]): number {
    const parts = typeof name === "string" ? tellingWords(name) : name;
    const found = parts.filter((part) =>
        words.some((word) => word === part || (part.length > 5 && isSpelled(word, part))),
    );
    return found.length / (parts.length || 1);
}
