export interface NameParts {
    firstName?: string;
    middleName?: string;
    lastName?: string;
    suffix?: string;
}

const TITLE = /^(mr|mrs|ms|mx|miss|dr|prof|rev)\.?$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
/** Words that begin a last name. */
const PARTICLE =
    /^(da|das|de|del|della|der|di|dos|du|el|la|las|le|los|st\.?|ten|ter|van|von|bin)$/i;

/** A first guess at the parts of a whole name, for its owner to correct. */
export function splitName(name: string): NameParts {
    const typed = name.replaceAll(",", ", ").trim().split(/\s+/);
    const suffix = typed.length > 2 && SUFFIX.test(typed.at(-1)!) ? typed.pop() : undefined;
    // "Smith, Mary Ann" puts the last name first.
    const [before, after = []] = typed
        .join(" ")
        .split(",")
        .map((part) => part.match(/\S+/g) ?? []);
    const words = after.length > 0 ? after : before;
    const [firstName, ...rest] = words.slice(words.length > 1 && TITLE.test(words[0]) ? 1 : 0);
    const lastAt = rest.findIndex((word, at) => PARTICLE.test(word) || at === rest.length - 1);
    const last = after.length > 0 ? before : rest.splice(lastAt);
    const [middleName, lastName] = [rest, last].map((part) => part.join(" ") || undefined);
    return { firstName, middleName, lastName, suffix };
}
