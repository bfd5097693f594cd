import type { Program } from "@mortgage/core/loan/kinds";
import { navigate } from "@/navigation/navigate";

export function compareFromApplication(programs: Program[]): void {
    navigate("Compare", { fromApplication: true, programs });
}
