import { isLicensed } from "@mortgage/core/loan/rights";
import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";

export function useLenderUnset(): boolean {
    const maySet = isLicensed(useUser());
    return useApiQuery("GET /lender").data?.lender === null && maySet;
}

export function LenderPrompt(): ReactElement {
    return (
        <Banner
            tone="warn"
            icon={Landmark}
            title="Add the lender's details"
            message="Letters and notices need its name, address, NMLS id and regulator."
            action={{ label: "Add details", onPress: () => navigate("Lender") }}
        />
    );
}
