import Calculator from "lucide-react-native/icons/calculator";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Scale from "lucide-react-native/icons/scale";
import Wallet from "lucide-react-native/icons/wallet";

export const CALCULATORS = {
    afford: { screen: "Affordability", title: "Affordability", icon: Wallet, tone: "good" },
    compare: { screen: "Compare", title: "Compare scenarios", icon: Scale, tone: "accent" },
    payment: { screen: "Payment", title: "Payment calculator", icon: Calculator, tone: "accent" },
    refi: { screen: "Refinance", title: "Refinance calculator", icon: RefreshCw, tone: "warn" },
} as const;

/** Stands where a figure will be. */
export const NO_FIGURE = "—";
