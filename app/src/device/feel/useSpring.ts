import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";
import { isMotionReduced } from "../accessibility/reduceMotion";

const SHORT_SPRING = { stiffness: 320, damping: 30, mass: 1 };

interface SpringOptions {
    /** Where it starts, to sweep in when first drawn. */
    from?: number;
    /** False if it drives anything but a transform or an opacity. */
    native?: boolean;
}

/** A value that springs to each new target, or jumps there under Reduce Motion. */
export function useSpring(
    target: number,
    { from = target, native = true }: SpringOptions = {},
): Animated.Value {
    const [value] = useState(() => new Animated.Value(isMotionReduced() ? target : from));
    useEffect(() => {
        if (isMotionReduced()) return value.setValue(target);
        const useNativeDriver = native && Platform.OS !== "web";
        const spring = Animated.spring(value, {
            ...SHORT_SPRING,
            toValue: target,
            useNativeDriver,
        });
        spring.start();
        return () => spring.stop();
    }, [value, target, native]);
    return value;
}
