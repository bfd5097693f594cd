export function applySystemLook(forced: "light" | "dark" | null, pageColor: string): void {
    document.documentElement.style.colorScheme = forced ?? "light dark";
    document.body.style.backgroundColor = pageColor;
}
