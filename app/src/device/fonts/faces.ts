export const FACE_WEIGHTS = { Light: 300, Regular: 400, SemiBold: 600, Bold: 700 } as const;

export type Face = keyof typeof FACE_WEIGHTS;
