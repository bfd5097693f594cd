export type Turns = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A line in which work runs one piece at a time, in the order asked. */
export function oneAtATime(): Turns {
    let last: Promise<unknown> = Promise.resolve();
    return (work) => {
        const result = last.then(work);
        last = result.then(
            () => {},
            () => {},
        );
        return result;
    };
}
