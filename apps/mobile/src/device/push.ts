export type Push = object;

export const expoPush: Push = {};
