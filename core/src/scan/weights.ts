import type { Evidence } from "./evidence";

/** What each kind of evidence is worth, in log odds. `bench/scan/fit.ts` works them out. */
export const WEIGHTS: Evidence = {
    backing: 3.1,
    worstBacking: 4.0,
    endBacking: 6.0,
    overrun: -9.7,
    contrast: 2.6,
    worstContrast: 3.5,
    brighterInside: 2.0,
    paperWithin: -1.0,
    paperAtRim: 2.6,
    paperOutside: 1.9,
    paperOutsideWorst: -3.2,
    whiteness: 2.3,
    printEnclosed: 4.1,
    printDensity: 2.6,
    printAtRim: -5.8,
    size: 3.1,
    offCentre: -4.5,
    skew: -1.5,
    taper: 1.0,
    borderSides: -2.7,
    wholePhoto: 6.1,
    inkOnSides: -2.3,
    whiteOutside: 1.9,
    printAllOver: 2.5,
};
