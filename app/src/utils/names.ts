export function firstName(name: string): string {
    return name.split(" ")[0];
}
