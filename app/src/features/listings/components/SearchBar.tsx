import { type Criteria, describeFilters } from "@mortgage/core/listings/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { IconButton } from "@/components/IconButton";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { searchFor } from "../hooks/useListings";
import { layout } from "@/styles/layout";
import { SearchForm } from "./SearchForm";

const TYPING_PAUSE_MS = 300;

export function SearchBar({ criteria }: { criteria: Criteria }): ReactElement {
    const { location = "" } = criteria;
    const [typed, setTyped] = useState({ text: location, over: location });
    const [filtering, setFiltering] = useState(false);
    const [dirty, setDirty] = useState(false);
    // The filters or a saved search can change the location too.
    if (typed.over !== location)
        setTyped({ text: typed.text.trim() === location ? typed.text : location, over: location });

    const search = useDebouncedCallback(() => {
        if (typed.text.trim() !== location) searchFor({ ...criteria, location: typed.text });
    }, TYPING_PAUSE_MS);

    function apply(chosen: Criteria): void {
        searchFor(chosen);
        setFiltering(false);
    }

    return (
        <Row gap="sm">
            <View style={layout.grow}>
                <SearchField
                    label="City, ZIP code or street"
                    value={typed.text}
                    onChange={(text) => {
                        setTyped({ text, over: location });
                        search();
                    }}
                />
            </View>
            <IconButton
                kind="quiet"
                size={48}
                icon={SlidersHorizontal}
                label="Filters"
                onPress={() => setFiltering(true)}
                tone={describeFilters(criteria).length > 0 ? "accent" : undefined}
            />
            <Sheet
                open={filtering}
                title="Filters"
                dirty={dirty}
                onClose={() => setFiltering(false)}
            >
                <SearchForm
                    initial={criteria}
                    action="Show homes"
                    onSubmit={apply}
                    onDirty={setDirty}
                />
            </Sheet>
        </Row>
    );
}
