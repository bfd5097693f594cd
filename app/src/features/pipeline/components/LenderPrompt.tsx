import Landmark from "lucide-react-native/icons/landmark";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useApiQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";

export function useLenderUnset(): boolean {
    return useApiQuery("GET /lender").data?.lender === null;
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
