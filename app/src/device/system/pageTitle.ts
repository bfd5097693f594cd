// A phone has no page to name.

export function pageTitleOf(_route?: { key: string; name: string }): string {
    return "";
}

export function usePageTitle(_title: string): void {}
